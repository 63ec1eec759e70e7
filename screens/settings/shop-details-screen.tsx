import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { LogoField } from "@/components/settings/logo-field";
import {
  PhoneField,
  QueryState,
  Screen,
  showToast,
  SubmitButton,
  TextField,
  useDiscardGuard,
  useZodForm,
} from "@/components/ui";
import type { ShopDetail } from "@/lib/db/shop";
import { pickChangedFields } from "@/lib/db/write-rules";
import { formatPhone } from "@/lib/ledger";
import { useShop, useUpdateShop } from "@/lib/queries/shop";

function ShopDetailsForm({ shop }: { shop: ShopDetail }): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const navigation = useNavigation();
  const updateShop = useUpdateShop();
  const [initialValues] = useState({
    name: shop.name,
    ownerName: shop.ownerName ?? "",
    phone: shop.phone ? formatPhone(shop.phone) : "",
    address: shop.address ?? "",
    footer: shop.footer ?? "",
    logo: shop.logo ?? "",
  });
  const form = useZodForm({
    defaultValues: initialValues,
    schema: (rules) =>
      z.object({
        name: rules.text,
        ownerName: rules.text,
        phone: rules.optional(rules.phone),
        address: rules.optional(rules.text),
        footer: rules.optional(rules.text),
        logo: z.string(),
      }),
    onSubmit: saveDetails,
  });
  const { allowLeaving } = useDiscardGuard(form.isDirty);
  const logo = useWatch({ control: form.control, name: "logo" });

  async function saveDetails(): ReturnType<typeof updateShop> {
    // An untouched field stays out, where it would undo an edit that has arrived since the form opened.
    const result = await updateShop(pickChangedFields(form.getValues(), initialValues));
    if (result.ok) {
      showToast(t("saved"));
      allowLeaving();
      navigation.goBack();
    }
    return result;
  }

  return (
    <Screen
      title={t("shop.title")}
      subtitle={t("shop.subtitle")}
      footer={<SubmitButton form={form} />}
    >
      <LogoField
        logo={logo}
        onChange={(value) => form.setValue("logo", value, { shouldDirty: true })}
      />
      <TextField form={form} name="name" label={t("shop.name")} autoCapitalize="words" />
      <TextField
        form={form}
        name="ownerName"
        label={t("shop.ownerName")}
        hint={t("shop.ownerHint")}
        autoCapitalize="words"
      />
      <PhoneField
        form={form}
        name="phone"
        label={t("shop.phone")}
        hint={t("shop.phoneHint")}
        optional
      />
      <TextField form={form} name="address" label={t("shop.address")} optional />
      <TextField
        form={form}
        name="footer"
        label={t("shop.footer")}
        placeholder={t("shop.footerExample")}
        optional
      />
    </Screen>
  );
}

export function ShopDetailsScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const shop = useShop();
  if (shop.data) return <ShopDetailsForm shop={shop.data} />;
  return (
    <Screen title={t("shop.title")}>
      <QueryState query={shop}>{() => null}</QueryState>
    </Screen>
  );
}
