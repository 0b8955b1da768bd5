import man from "./man.json";
import woman from "./woman.json";

export const LESSONS = { man, woman };
