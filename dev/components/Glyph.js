import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

const Glyph = ({ name, size = 18 }) => (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color="currentColor" />
);

export default Glyph;
