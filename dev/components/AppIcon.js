import { Image } from "react-native";

const AppIcon = ({ size }) => (
    <Image
        aria-hidden
        source={require("../../assets/icon.png")}
        style={{ width: size, height: size, borderRadius: size / 2 }}
    />
);

export default AppIcon;
