import { useSelector } from "react-redux";

import { selectIsDenied } from "@/state/selectors";

export const useIsDenied = (permissionName) =>
    useSelector((state) => selectIsDenied(state, permissionName));
