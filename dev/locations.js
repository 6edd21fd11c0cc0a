export const LOCATIONS = {
    London: { lat: 51.51, lon: -0.13 },
    "New York": { lat: 40.71, lon: -74.01 },
    Quito: { lat: -0.18, lon: -78.47 },
    Reykjavik: { lat: 64.15, lon: -21.94 },
    Sydney: { lat: -33.87, lon: 151.21 },
    Tromsø: { lat: 69.65, lon: 18.96 }
};
