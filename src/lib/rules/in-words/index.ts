// What a spark's words name. These need large libraries, which neither starting nor capture loads.
export { linksIn, type Link } from "./links";
export { namedDay } from "./named-day";
export { namedInterval } from "./named-interval";
