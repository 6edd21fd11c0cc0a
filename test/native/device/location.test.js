import { Location } from "expo-location/next";

import { location } from "@/device/android/location";

jest.mock("expo", () => require("./expoDouble"));
jest.mock("expo-location/next");

test("getCoarse returns the position's coordinates", async () => {
    Location.getPosition.mockResolvedValue({
        coordinates: { latitude: 51.51, longitude: -0.13 }
    });
    expect(await location.getCoarse()).toEqual({ lat: 51.51, lon: -0.13 });
});

test("getCoarse rejects when no provider has a position", async () => {
    Location.getPosition.mockResolvedValue(null);
    await expect(location.getCoarse()).rejects.toThrow("No location provider");
});
