import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, ListGroup, ListRow, Screen, useCurrencyOptions } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";

import type { ImportSource, Question } from "./import-step";
import type { ImportFlow, StepProps } from "./use-import-flow";

interface Answer {
  title: string;
  subtitle?: string;
  /** The source to review when this answer is chosen. */
  source: ImportSource;
}

interface QuestionContent {
  question: string;
  detail: string;
  answers: Answer[];
}

interface QuestionScreenProps extends QuestionContent {
  flow: ImportFlow;
  fileName: string;
}

function QuestionScreen({ flow, fileName, ...content }: QuestionScreenProps): ReactElement {
  const { t } = useTranslation("imports");
  return (
    <Screen title={t("questions.title")} subtitle={fileName}>
      <EmptyState compact icon="help-outline" title={content.question} message={content.detail} />
      <ListGroup>
        {content.answers.map(({ source, ...answer }, index) => (
          <ListRow key={index} {...answer} chevron onPress={() => flow.review(source)} />
        ))}
      </ListGroup>
    </Screen>
  );
}

export function SheetStep({ flow, step: { fileName, tables } }: StepProps<"sheet">): ReactElement {
  const { t } = useTranslation("imports");
  return (
    <QuestionScreen
      flow={flow}
      fileName={fileName}
      question={t("questions.sheet")}
      detail={t("questions.sheetDetail")}
      answers={tables.map((table) => ({
        title: table.name,
        source: { fileName, table, answers: {} },
      }))}
    />
  );
}

function useQuestionContent(question: Question, source: ImportSource): QuestionContent {
  const { t } = useTranslation("imports");
  const { formatDate } = useFormat();
  const currencyOptions = useCurrencyOptions();
  const addAnswer = (answer: ImportSource["answers"]): ImportSource => ({
    ...source,
    answers: { ...source.answers, ...answer },
  });

  if (question.code === "missing_currency") {
    return {
      question: t("questions.currency"),
      detail: t("questions.currencyDetail"),
      answers: currencyOptions.map(({ value, label }) => ({
        title: label,
        source: addAnswer({ defaultCurrency: value }),
      })),
    };
  }
  const { text, address } = question.cell;
  const detail = t("questions.cellDetail", { address });
  if (question.code === "ambiguous_date_order") {
    return {
      question: t("questions.dateOrder", { text }),
      detail,
      answers: ([0, 1] as const).map((index) => ({
        title: formatDate(question.readings[index]),
        subtitle: t(index === 0 ? "questions.dayFirst" : "questions.monthFirst"),
        source: addAnswer({ dateOrder: index === 0 ? "day_first" : "month_first" }),
      })),
    };
  }
  return {
    question: t("questions.decimalSeparator", { text }),
    detail,
    answers: ([0, 1] as const).map((index) => ({
      title: question.readings[index].toFixed(),
      subtitle: t(index === 0 ? "questions.decimalPoint" : "questions.decimalComma"),
      source: addAnswer({ decimalSeparator: index === 0 ? "." : "," }),
    })),
  };
}

export function QuestionStep({ flow, step }: StepProps<"question">): ReactElement {
  const content = useQuestionContent(step.question, step.source);
  return <QuestionScreen flow={flow} fileName={step.source.fileName} {...content} />;
}
