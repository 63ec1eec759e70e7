export * from "./books-codecs";
export * from "./communication-codecs";
export * from "./payment-codecs";
export * from "./people-codecs";
export * from "./sales-codecs";
