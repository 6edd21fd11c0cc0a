// Every screen and state, shared by the accessibility tests and the screenshots.
import { chooseMenuItem, enterTime, getButton, openTab, submitText } from "./browserTest";
import {
    LONDON,
    TROMSO,
    createCustomSchedule,
    createManyProfiles,
    createSunSchedule,
    createValues,
    listPermissionsExcept
} from "./testData";

const EVENING = "2027-01-08T22:14:00Z";
const londonSun = createSunSchedule(LONDON, {
    locationUpdatedAt: "2027-01-08T20:10:00Z"
});
const clickButton = (name) => (page) => getButton(page, name).click();

/** Each state has `reset` options, and optionally a `tab` and an `act(page, phone)`. */
export const SCREEN_STATES = {
    "home-on": {
        stored: {
            ...createCustomSchedule(),
            custom: { ...createValues(1800, 35, 10), previous: createValues(3000, 50, 0) }
        }
    },
    "home-off": {
        now: "2027-01-08T15:14:00Z",
        stored: { ...londonSun, filter: { activeProfileId: "default-0" } }
    },
    "home-first-launch": { permissions: [] },
    "home-damage": { stored: { schedule: "{", custom: createValues(1000, 90, 90, 20) } },
    "home-save-error": {
        async act(page) {
            await getButton(page, "Save as profile").click();
            await submitText(page, "Profile name", "reading");
        }
    },
    profiles: { tab: "Profiles", stored: { filter: { activeProfileId: "default-0" } } },
    "profiles-undo": {
        tab: "Profiles",
        act: (page) => chooseMenuItem(page, "Options for Movie", "Delete")
    },
    "profiles-menu": { tab: "Profiles", act: clickButton("Options for Movie") },
    "profiles-empty": { tab: "Profiles", stored: { profiles: [] } },
    "profiles-long-names": {
        tab: "Profiles",
        stored: { profiles: createManyProfiles(8), filter: { activeProfileId: "id-0" } }
    },
    "schedule-off": { tab: "Schedule" },
    "schedule-custom": { tab: "Schedule", stored: createCustomSchedule("22:30") },
    "schedule-12-hour": {
        tab: "Schedule",
        permissions: listPermissionsExcept("alarms"),
        stored: createCustomSchedule("22:30", "12:45"),
        act: (page, phone) => phone.set24HourClock(false)
    },
    "schedule-time-dialog": {
        tab: "Schedule",
        stored: createCustomSchedule("22:30"),
        async act(page, phone) {
            await phone.set24HourClock(false);
            await enterTime(page, "Turns on", "10", "75");
        }
    },
    "schedule-equal-times": {
        tab: "Schedule",
        stored: createCustomSchedule("22:30"),
        act: (page) => enterTime(page, "Turns on", "6", "00")
    },
    "schedule-profile": { tab: "Schedule", act: clickButton("Current profile") },
    "schedule-sun": {
        tab: "Schedule",
        stored: londonSun,
        act: (page, phone) => phone.tapWidget("toggle")
    },
    "schedule-no-location": {
        tab: "Schedule",
        permissions: listPermissionsExcept("location"),
        stored: { schedule: { mode: "sun" } }
    },
    "schedule-polar": { tab: "Schedule", stored: createSunSchedule(TROMSO) },
    "schedule-coordinates": {
        tab: "Schedule",
        stored: createSunSchedule(TROMSO),
        act: clickButton("Enter coordinates")
    },
    settings: { tab: "Settings" },
    "permissions-denied": {
        tab: "Settings",
        permissions: ["settings", "notifications"],
        act: clickButton("Permissions")
    },
    "permissions-granted": { tab: "Settings", act: clickButton("Permissions") },
    help: { tab: "Settings", act: clickButton("Help") },
    licence: { tab: "Settings", act: clickButton("Licence") }
};

export async function showScreenState(page, phone, name) {
    const { tab, act, ...resetOptions } = SCREEN_STATES[name];
    await phone.reset({ now: EVENING, ...resetOptions });
    if (tab) await openTab(page, tab);
    await act?.(page, phone);
    await phone.advance(20_000);
    // Paper animates with timers, which expose no completion event to the page.
    await page.waitForTimeout(400);
}
