import { useSelector } from "react-redux";

import Card from "@/components/Common/Card";
import ListRow from "@/components/Common/ListRow";
import { useZone } from "@/hooks/useZone";
import { getTimeOfDay } from "@/utils/localTime";
import { hasCoordinates } from "@/utils/sun";

import WindowCard from "./WindowCard";

const PolarCard = ({ isPolarNight, title = "No sunset today", description }) => (
    <Card>
        <ListRow
            icon={isPolarNight ? "weather-night" : "white-balance-sunny"}
            title={title}
            description={description}
        />
    </Card>
);

const SunTimesCard = () => {
    const sun = useSelector((state) => state.sun);
    const upcoming = useSelector((state) => state.session.upcoming);
    const isPolarNight = useSelector((state) => state.session.isPolarNight);
    const zone = useZone();
    if (!hasCoordinates(sun) || !upcoming) return null;

    if (isPolarNight) {
        return (
            <PolarCard
                isPolarNight
                description={`Polar night. The filter stays as it is until sunrise, ${upcoming.offLabel}.`}
            />
        );
    }
    if (!sun.sunsetAt) {
        return (
            <PolarCard
                description={`Polar day. The filter next turns on at sunset, ${upcoming.onLabel}.`}
            />
        );
    }
    if (!sun.sunriseAt) {
        return (
            <PolarCard
                title="Polar day ends tonight"
                description={`The filter next turns on at sunset, ${upcoming.onLabel}.`}
            />
        );
    }
    const getTime = (iso) => getTimeOfDay(Date.parse(iso), zone);
    return (
        <WindowCard
            start={{
                icon: "weather-sunset-down",
                label: "Sunset",
                time: getTime(sun.sunsetAt)
            }}
            end={{
                icon: "weather-sunset-up",
                label: "Sunrise",
                time: getTime(sun.sunriseAt)
            }}
        />
    );
};

export default SunTimesCard;
