import { usePhoneApi, usePhoneSelector } from "./usePhone";

const QUESTIONS = {
    overlay: "Let Duskpane display over other apps?",
    settings: "Let Duskpane modify system settings?",
    location: "Let Duskpane use this phone’s approximate location?",
    notifications: "Let Duskpane send you notifications?",
    alarms: "Let Duskpane set alarms and reminders?"
};

/** Stands in for Android's permission pages and prompts. */
const SystemPage = () => {
    const api = usePhoneApi();
    const name = usePhoneSelector(({ appProcess }) => appProcess?.systemPage?.name);
    if (!name) return null;

    const question = QUESTIONS[name];
    return (
        <section className="system-page" aria-label="Android">
            <p>
                <small>Android</small>
                {question ?? "The battery settings would open here."}
            </p>
            <div className="buttons">
                <button onClick={() => api.closeSystemPage()}>
                    {question ? "Deny" : "Done"}
                </button>
                {question && (
                    <button
                        autoFocus
                        className="primary"
                        onClick={() => api.closeSystemPage(true)}
                    >
                        Allow
                    </button>
                )}
            </div>
        </section>
    );
};

export default SystemPage;
