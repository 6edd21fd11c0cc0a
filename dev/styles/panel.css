.panel {
    position: fixed;
    inset: 0;
    z-index: 10002;
    align-content: safe center;
    padding: 16px;
    overflow: auto;
    background: var(--page);
}

.panel-heading {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 4px;
    margin: 0 4px 20px;
}

.panel h2 {
    font-size: 28px;
    line-height: 36px;
}

.panel-heading p {
    width: 100%;
    color: var(--muted);
}

.panel-sections {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
    gap: 12px;
}

.panel section {
    display: flex;
    flex-direction: column;
    gap: 12px;
    padding: 16px;
    border-radius: 20px;
    background: var(--surface);
}

.panel h3 {
    color: var(--primary);
    font: 14px/20px var(--medium);
}

.columns {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 2px 12px;
}

.checkbox {
    display: flex;
    align-items: center;
    gap: 8px;
    min-height: 28px;
    cursor: pointer;
}

.checkbox input {
    width: 18px;
    height: 18px;
    margin: 0;
}

.field {
    display: flex;
    flex-direction: column;
    gap: 6px;
    color: var(--muted);
}

.panel :is(select, [type="datetime-local"]) {
    min-width: 0;
    height: 36px;
    padding: 0 10px;
    border: 0;
    border-radius: 10px;
    background: var(--container);
    color: var(--text);
    font: inherit;
}

.placeholder {
    margin: auto 0;
    color: var(--muted);
}

@media (min-width: 900px) {
    .panel {
        left: calc(100% + 48px);
        width: var(--panel-width);
        padding: 0;
    }
}
