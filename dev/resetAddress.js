// expo-router reads the address once, on import, and starts every launch from it.
history.replaceState(null, "", "/");
