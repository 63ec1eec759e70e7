export { common } from "./common";
export { customers } from "./customers";
export { errors } from "./errors";
export { home } from "./home";
export { sections } from "./sections";
export { toCollect } from "./to-collect";
