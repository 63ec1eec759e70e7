type PluralForm = "zero" | "one" | "two" | "few" | "many" | "other";

/** The shape of `Source` in another language: the same keys, with further plural forms allowed. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
} & {
  [
    Key in keyof Source as Key extends `${infer Base}_other` ? `${Base}_${PluralForm}` : never
  ]?: string;
};
