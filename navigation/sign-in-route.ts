import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { AccountSummary } from "@/lib/api/generated";

/** A destination whose code was right, with the token that selects an account or opens a shop. */
export interface VerifiedIdentity {
  destination: string;
  selectionToken: string;
  accounts: AccountSummary[];
}

/** This navigator has no linking, so its parameters never reach a URL. */
export type SignInParamList = {
  Destination: undefined;
  Code: { destination: string; resendAfterSeconds: number };
  AccountChoice: VerifiedIdentity;
  ShopSetup: VerifiedIdentity;
};

export type SignInScreenProps<Name extends keyof SignInParamList> = NativeStackScreenProps<
  SignInParamList,
  Name
>;
