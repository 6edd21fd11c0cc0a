const Checkbox = ({ label, checked, onChange }) => (
    <label className="checkbox">
        <input
            type="checkbox"
            checked={checked}
            onChange={({ target }) => onChange(target.checked)}
        />
        {label}
    </label>
);

export default Checkbox;
