#root {
    flex-direction: column;
    overflow: hidden;
}

/* Gesture Handler 3 drops its touchAction prop on the web, which blocks touch scrolling. */
[style*="touch-action: none"] {
    touch-action: pan-y !important;
}

/* Otherwise a quick drag starts a browser scroll before the sortable list can block it. */
[data-testid^="drag-handle"] {
    touch-action: none;
}

.status-bar {
    display: flex;
    flex: none;
    align-items: center;
    justify-content: space-between;
    height: 32px;
    padding: 0 24px;
    background: #000;
    font-family: var(--medium);
}

.status-bar button {
    display: flex;
    align-items: center;
    gap: 2px;
    min-height: 24px;
    font-size: 12px;
}

.overlay,
.screen-off {
    position: fixed;
    inset: 0;
    z-index: 10000;
}

.overlay {
    pointer-events: none;
    will-change: opacity;
}

.screen-off {
    width: 100%;
    border-radius: 0;
    background: #000;
    color: #9e8e82;
}

.system-page {
    position: fixed;
    inset: 8px 8px auto;
    z-index: 10000;
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    padding: 14px 16px 14px 20px;
    border-radius: 26px;
    background: var(--container);
    box-shadow:
        0 0 0 1px #9e8e82,
        0 12px 32px #000a;
}

.system-page small {
    display: block;
    color: var(--primary);
    font: 12px/18px var(--medium);
}

.system-page button {
    min-width: 64px;
    min-height: 48px;
    border-radius: 24px;
}

.launcher {
    display: flex;
    flex: 1;
    flex-direction: column;
    align-items: center;
    gap: 28px;
    padding: 56px 20px 40px;
    overflow: auto;
    background: linear-gradient(#16388f, #1b2c55 60%, #0b1226);
    text-align: center;
}

.launcher h1 {
    font-size: 72px;
    line-height: 1;
}

.launcher-icon {
    display: grid;
    justify-items: center;
    gap: 8px;
    margin-top: auto;
    background: none;
}

/* The body is the phone's screen. Its transform confines the app's dialogs to it. */
@media (min-width: 900px) {
    html body {
        --panel-width: min(700px, 100vw - 510px);
        position: absolute;
        top: 50%;
        left: calc((100vw - 438px - var(--panel-width)) / 2);
        width: 390px;
        height: min(844px, 100vh - 40px);
        overflow: visible;
        transform: translateY(-50%);
    }

    body::after {
        content: "";
        position: fixed;
        inset: 0;
        z-index: 10001;
        border-radius: 30px;
        box-shadow:
            0 0 0 9px #000,
            0 0 0 11px #51443b,
            0 0 0 14px var(--page);
        pointer-events: none;
    }

    .simulator .drawer-only {
        display: none;
    }
}
