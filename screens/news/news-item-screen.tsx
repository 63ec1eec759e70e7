import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NewsCaption } from "@/components/news/news-card";
import { Paragraph } from "@/components/paragraph";
import { Card, QueryState, Screen, Section, Text } from "@/components/ui";
import { useAccountNames } from "@/hooks/use-account-names";
import { useFormat } from "@/hooks/use-format";
import { useNews } from "@/lib/queries/news";
import type { ScreenProps } from "@/navigation/route";

export function NewsItemScreen({ route }: ScreenProps<"NewsItem">): ReactElement {
  const { t } = useTranslation("news");
  const { isolate } = useFormat();
  const { shopName } = useAccountNames();
  const query = useNews(route.params.newsId);
  return (
    <Screen title={t("title")} subtitle={shopName}>
      <QueryState query={query} empty={{ icon: "campaign", tone: "neutral", title: t("missing") }}>
        {(news) => (
          <>
            <Card className="p-4">
              <Paragraph selectable role="heading" aria-level={2} variant="heading">
                {news.title}
              </Paragraph>
              <NewsCaption news={news} />
              <Paragraph selectable>{news.body}</Paragraph>
            </Card>
            {news.recipientNames.length > 0 && (
              <Section title={t("recipients")} count={news.recipientNames.length}>
                <Card>
                  <Text>{news.recipientNames.map(isolate).join(t("nameSeparator"))}</Text>
                </Card>
              </Section>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
