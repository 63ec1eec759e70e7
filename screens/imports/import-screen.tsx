import type { ReactElement } from "react";

import { ColumnsStep } from "@/components/imports/columns-step";
import { FailureStep } from "@/components/imports/failure-step";
import { PreviewStep } from "@/components/imports/preview-step";
import { ProgressStep } from "@/components/imports/progress-step";
import { QuestionStep, SheetStep } from "@/components/imports/question-steps";
import { ResultStep } from "@/components/imports/result-step";
import { StartStep } from "@/components/imports/start-step";
import { useImportFlow } from "@/components/imports/use-import-flow";

/** One route for every step, because a parsed file cannot travel in route parameters. */
export function ImportScreen(): ReactElement {
  const flow = useImportFlow();
  const { step, progress } = flow;
  if (progress) return <ProgressStep progress={progress} />;
  switch (step.name) {
    case "start":
      return <StartStep flow={flow} />;
    case "sheet":
      return <SheetStep flow={flow} step={step} />;
    case "columns":
      return <ColumnsStep flow={flow} step={step} />;
    case "question":
      return <QuestionStep flow={flow} step={step} />;
    case "failure":
      return <FailureStep flow={flow} step={step} />;
    case "preview":
      return <PreviewStep flow={flow} step={step} />;
    case "result":
      return <ResultStep flow={flow} step={step} />;
  }
}
