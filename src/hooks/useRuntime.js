import { createContext, use } from "react";

export const RuntimeContext = createContext(null);

export const useRuntime = () => use(RuntimeContext);
