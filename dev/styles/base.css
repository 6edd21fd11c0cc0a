:root {
    --page: #100b07;
    --surface: #1d1610;
    --container: #312822;
    --container-high: #3c332c;
    --text: #efe0d6;
    --muted: #d6c3b6;
    --primary: #ffb77d;
    --on-primary: #4d2600;
    --regular: Roboto_400Regular, sans-serif;
    --medium: Roboto_500Medium, sans-serif;
    background: var(--page);
    overflow: hidden;
    scrollbar-color: #84746980 transparent;
}

::selection {
    background: #f28c2866;
}

* {
    scrollbar-width: thin;
}

.simulator {
    color: var(--text);
    color-scheme: dark;
    accent-color: var(--primary);
    font: 14px/20px var(--regular);
}

:where(.simulator) :is(h1, h2, h3, p) {
    margin: 0;
    font-weight: normal;
}

:where(.simulator) button {
    min-height: 36px;
    padding: 0 12px;
    border: 0;
    border-radius: 18px;
    background: var(--container-high);
    color: inherit;
    font: 14px/20px var(--medium);
    cursor: pointer;
    transition:
        background-color 0.2s,
        color 0.2s;
}

.simulator button:enabled:hover {
    filter: brightness(1.15);
}

.simulator button:disabled {
    opacity: 0.5;
    cursor: default;
}

.simulator .primary {
    background: var(--primary);
    color: var(--on-primary);
}

.simulator .plain {
    background: none;
}

.buttons {
    display: flex;
    gap: 8px;
}

.buttons > * {
    flex: auto;
}
