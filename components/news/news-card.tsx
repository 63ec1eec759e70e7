import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Paragraph } from "@/components/paragraph";
import { Badge, Card, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { NewsSummary } from "@/lib/db/news";

/** When the news was written and, for the merchant, to whom and whether it has left the device. */
export function NewsCaption({ news }: { news: NewsSummary }): ReactElement {
  const { t } = useTranslation("news");
  const { formatDateTime, joinParts } = useFormat();
  const audienceText =
    news.audience === "selected"
      ? t("recipientCount", { count: news.customerIds?.length ?? 0 })
      : news.audience && t("audience.all");
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Text variant="small" weight="regular" tone="muted" className="shrink">
        {joinParts(formatDateTime(news.createdAt), audienceText)}
      </Text>
      {news.isPending && <Badge icon="cloud-upload" tone="warning" label={t("waiting")} />}
    </View>
  );
}

export function NewsCard({ news }: { news: NewsSummary }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card className="gap-1" onPress={() => navigation.navigate("NewsItem", { newsId: news.id })}>
      <Paragraph variant="strong" numberOfLines={2}>
        {news.title}
      </Paragraph>
      <Paragraph tone="muted" numberOfLines={3} className="mb-1">
        {news.body}
      </Paragraph>
      <NewsCaption news={news} />
    </Card>
  );
}
