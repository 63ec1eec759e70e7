/** `npm run simulate -- --seed-count 1000 [--first-seed 1] [--defect deduplication|cursor]` */
import { parseArgs } from "node:util";

import { z } from "zod";

import { startDevServer } from "@/testing/dev-server";

import { simulateShop } from "./simulate-shop";

const PROGRESS_SEED_COUNT = 50;

const argumentSchema = z.object({
  "seed-count": z.coerce.number().int().positive().default(100),
  "first-seed": z.coerce.number().int().default(1),
  defect: z.enum(["deduplication", "cursor"]).optional(),
});

async function runSimulations(): Promise<void> {
  const option = { type: "string" } as const;
  const { values } = parseArgs({
    options: { "seed-count": option, "first-seed": option, defect: option },
  });
  const { "seed-count": seedCount, "first-seed": firstSeed, defect } = argumentSchema.parse(values);
  const eventCounts = new Map<string, number>();
  const countEvent = (name: string) => eventCounts.set(name, (eventCounts.get(name) ?? 0) + 1);
  const failedSeeds: number[] = [];

  const server = await startDevServer();
  try {
    for (let index = 1; index <= seedCount; index++) {
      const seed = firstSeed + index - 1;
      await simulateShop({ serverUrl: server.url, seed, defect, countEvent }).catch(
        (error: Error) => {
          failedSeeds.push(seed);
          console.error(error.message);
        },
      );
      if (index % PROGRESS_SEED_COUNT === 0) console.log(`${index} of ${seedCount} seeds`);
    }
  } finally {
    await server.stop();
  }

  for (const name of [...eventCounts.keys()].sort()) {
    console.log(`${String(eventCounts.get(name)).padStart(8)}  ${name}`);
  }
  console.log(`${seedCount - failedSeeds.length} seeds passed, ${failedSeeds.length} failed`);
  if (failedSeeds.length > 0) {
    console.log(`Failed seeds: ${failedSeeds.join(" ")}`);
    process.exitCode = 1;
  }
}

void runSimulations();
