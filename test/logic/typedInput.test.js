import { formatCoordinates, parseCoordinates } from "@/utils/coordinates";
import {
    createTimeFieldsSchema,
    joinTimeFields,
    splitTimeOfDay
} from "@/utils/timeInput";

import { LONDON } from "../support/testData";

describe("coordinates", () => {
    test.each([
        "51.51, -0.13",
        "51.51,-0.13",
        "51.51 -0.13",
        "51,51 −0,13",
        "51,51, -0,13",
        "51,51,-0,13",
        "51,51;–0,13",
        "+51.5074\t-0.1278\r\n",
        "\ufeff51.51,\u00a0-0.13 ",
        "(51.51, -0.13)",
        '"51.51, -0.13"',
        '"51.51","-0.13"',
        "Lat: 51.51, Long: -0.13",
        "latitude 51.51 longitude -0.13",
        "geo:51.51,-0.13",
        "51.51° N 0.13° W",
        "51.51ºn, 0.13ºw",
        "N 51.51 W 0.13",
        "0.13 W, 51.51 N",
        `51°30'26.6"N 0°07'39.9"W`,
        "51° 30′ 26″ N, 0° 7′ 39″ W",
        "５１．５１，－０．１３",
        "٥١.٥١, -٠.١٣",
        formatCoordinates(LONDON)
    ])("%j is London", (text) => {
        expect(parseCoordinates(text)).toEqual({ coordinates: LONDON });
    });

    test.each([
        ["", "Enter both"],
        ["51.51", "Enter both"],
        ["51,51", "Enter both"],
        ["London", "two numbers"],
        ["51.51, -0.13, 11", "two numbers"],
        ["lon -0.13, lat 51.51", "latitude first"],
        ["51,5,13", "two ways"],
        ["151.21, -33.87", "Latitude must be"],
        ["51, 181", "Longitude must be"],
        ["51 N, 3 S", "one latitude"],
        ["51.51 N, -0.13 W", "not both"],
        ["51°70' N, 0°7' W", "below 60"]
    ])("%j is rejected with %j", (text, expectedError) => {
        expect(parseCoordinates(text)).toEqual({
            error: expect.stringContaining(expectedError)
        });
    });
});

describe("time fields", () => {
    test.each([
        ["12", "00", "AM", "00:00"],
        ["12", "30", "PM", "12:30"],
        ["9", "5", "PM", "21:05"],
        ["22", "00", "AM", "22:00"],
        [" ７", "٣٠ ", "AM", "07:30"]
    ])("%j:%j %s is %s", (hour, minute, period, expectedTime) => {
        expect(joinTimeFields({ hour, minute, period }, false)).toBe(expectedTime);
    });

    test.each([true, false])("every hour round-trips (24-hour: %s)", (is24Hour) => {
        for (let hour = 0; hour < 24; hour += 1) {
            const time = `${String(hour).padStart(2, "0")}:07`;
            expect(joinTimeFields(splitTimeOfDay(time, is24Hour), is24Hour)).toBe(time);
        }
    });

    test.each([
        ["24", "00", "Hour must be 0 to 23"],
        ["", "00", "Hour must be 0 to 23"],
        ["-1", "00", "Hour must be 0 to 23"],
        ["7", "60", "Minute must be 0 to 59"],
        ["7", ".5", "Minute must be 0 to 59"]
    ])("%j:%j is rejected", (hour, minute, expectedError) => {
        expect(() => createTimeFieldsSchema(true).validateSync({ hour, minute })).toThrow(
            expectedError
        );
    });
});
