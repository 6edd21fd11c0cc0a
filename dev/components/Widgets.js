import Glyph from "./Glyph";
import { usePhoneApi, usePhoneSelector } from "./usePhone";

const WidgetButton = ({ button, icon, className }) => {
    const api = usePhoneApi();
    return (
        <button
            className={className}
            aria-label={button.description}
            onClick={() => api.tapWidget(button.id)}
        >
            <Glyph name={icon} size={32} />
            {button.label}
        </button>
    );
};

const Widgets = () => {
    const content = usePhoneSelector(({ state }) => state.widget);
    if (!content) return null;

    const toggle = (
        <WidgetButton
            button={content.toggle}
            icon="power"
            className={content.isOn ? "primary" : "toggle-off"}
        />
    );
    return (
        <div className="widgets">
            <div className="widget" role="group" aria-label="1×1 widget">
                {toggle}
            </div>
            <div className="widget" role="group" aria-label="2×1 widget">
                {toggle}
                <WidgetButton
                    button={content.dim}
                    icon="brightness-6"
                    className="plain"
                />
            </div>
        </div>
    );
};

export default Widgets;
