// Members that kotlinc cannot resolve without their libraries. Check a new one in the
// reference first: one above API 24, the app's minimum, needs an SDK_INT guard.

/** Class, then member, then the API level that added the overload in use. */
const ANDROID_MEMBERS = {
    AlarmManager: {
        canScheduleExactAlarms: 31,
        cancel: 1,
        setAndAllowWhileIdle: 23,
        setExactAndAllowWhileIdle: 23,
        setWindow: 19
    },
    BroadcastReceiver: { goAsync: 11 },
    Context: {
        applicationContext: 1,
        contentResolver: 1,
        createDisplayContext: 17,
        getColor: 23,
        getSharedPreferences: 1,
        getString: 1,
        getSystemService: 23,
        packageManager: 1,
        packageName: 1,
        registerReceiver: 1,
        unregisterReceiver: 1
    },
    Display: { getRealSize: 17 },
    DisplayManager: { getDisplay: 17 },
    InputManager: { maximumObscuringOpacityForTouch: 31 },
    Intent: { action: 1, getIntExtra: 1, getStringExtra: 1 },
    JSONObject: { getString: 1, isNull: 1 },
    PowerManager: { isInteractive: 20, newWakeLock: 1 },
    RemoteViews: {
        setContentDescription: 15,
        setOnClickPendingIntent: 3,
        setTextViewText: 1
    },
    Service: { onDestroy: 1, stopForeground: 24, stopSelf: 1 },
    SharedPreferences: { edit: 1, getString: 1 },
    View: { context: 1, setBackgroundColor: 1 },
    ViewManager: { addView: 1, removeView: 1 }
};

/** React Native's and Expo's, whose sources are in node_modules. */
const LIBRARY_MEMBERS = {
    Module: ["appContext"],
    ModuleDefinitionBuilder: ["AsyncFunction", "Name"],
    ReactApplication: ["reactHost"],
    ReactContext: ["hasActiveReactInstance"],
    ReactHost: [
        "addReactInstanceEventListener",
        "removeReactInstanceEventListener",
        "start"
    ]
};

export const EXTERNAL_MEMBER_NAMES = [
    ...Object.values(ANDROID_MEMBERS).flatMap((members) => Object.keys(members)),
    ...Object.values(LIBRARY_MEMBERS).flat()
];
