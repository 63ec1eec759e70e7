declare module "*.png" {
  /** The number under which Metro registered the asset. */
  const assetId: number;
  export default assetId;
}
