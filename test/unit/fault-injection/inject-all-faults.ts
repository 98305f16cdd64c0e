import { listWiringFaults } from '@blinkbench/engine/circuit';
import { createFaultEvaluator, MIN_LOCATED_RATIO, summarizeVerdicts } from './evaluate-fault';
import { listSubjects } from './subjects';

const nameFilters = process.argv.length > 2 ? process.argv.slice(2) : [''];
const subjects = listSubjects().filter(({ name }) => nameFilters.some((filter) => name.includes(filter)));

const verdicts = subjects.flatMap((subject) => {
  const subjectVerdicts = listWiringFaults(subject.circuit).map(createFaultEvaluator(subject));
  const { misses, falseReversals, wrongFixes } = summarizeVerdicts(subjectVerdicts);
  for (const description of misses) console.log(`Not located: ${description}`);
  for (const description of falseReversals) console.log(`Correct part called reversed: ${description}`);
  for (const description of wrongFixes) console.log(`Complete fix changes the behaviour: ${description}`);
  return subjectVerdicts;
});

const { misses, falseReversals, wrongFixes, ...totals } = summarizeVerdicts(verdicts);
console.log({ circuitCount: subjects.length, faultCount: verdicts.length, missCount: misses.length, ...totals });
const isPassed = totals.locatedRatio >= MIN_LOCATED_RATIO && falseReversals.length + wrongFixes.length === 0;
process.exitCode = isPassed ? 0 : 1;
