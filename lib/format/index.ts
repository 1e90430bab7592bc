export { followHabits } from "./habits";
export * from "./measures";
export * from "./money";
export * from "./time";
export * from "./titles";
export * from "./ways";
