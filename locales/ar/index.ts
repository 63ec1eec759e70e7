export { common } from "./common";
export { customers } from "./customers";
export { documents } from "./documents";
export { errors } from "./errors";
export { home } from "./home";
export { printing } from "./printing";
export { sections } from "./sections";
export { toCollect } from "./to-collect";
