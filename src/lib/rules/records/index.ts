export { clockTime, day, flaw, type Flaw } from "./fields";
export * from "./keepers";
export * from "./meds";
export * from "./routines";
export * from "./settings";
export * from "./sparks";
