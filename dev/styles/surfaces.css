.widgets {
    display: flex;
    flex-wrap: wrap;
    gap: 16px;
}

.widget {
    display: flex;
    border-radius: 26px;
    background: var(--container);
}

.widget button {
    display: grid;
    place-content: center;
    gap: 2px;
    width: 84px;
    height: 84px;
    border-radius: 26px;
    font-size: 12px;
}

.notification {
    display: grid;
    grid-template-columns: 1fr auto;
    align-items: start;
    padding: 10px 0 6px;
    border-radius: 22px;
    background: var(--container);
}

.notification-body {
    display: flex;
    gap: 12px;
    padding-bottom: 4px;
    color: var(--muted);
    font-family: var(--regular);
    text-align: left;
    overflow-wrap: anywhere;
}

.notification strong {
    display: block;
    color: var(--text);
    font: 15px/22px var(--medium);
}

.notification-actions {
    grid-column: 1 / -1;
    margin-left: 56px;
    color: var(--primary);
}

.notification-actions button {
    padding: 0 8px;
}
