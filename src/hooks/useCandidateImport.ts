import { useNavigation } from '@react-navigation/native';

import { useRuntime } from '../context/runtimeContext';
import { describeOmissions } from '../rules/contacts/omissionText';
import { formatCount, formatPeopleCount } from '../rules/text';
import type { MatchedCandidateList } from '../services/contactImport/candidateSources';
import {
  importCandidates,
  type ImportOptions,
  type ImportSummary,
} from '../services/contactImport/importCandidates';
import { useDialogs } from './useDialogs';
import { useTransferRunner } from './useTransferRunner';

export type ImportChoices = Omit<ImportOptions, 'onProgress'>;

function describeSummary({ matchedCount, omissions }: ImportSummary): string {
  const paragraphs = [
    matchedCount > 0 &&
      `${formatCount(
        matchedCount,
        'person was',
        'people were',
      )} already in your circle, so only empty details were filled in.`,
    omissions.length > 0 &&
      ['Left out:', ...describeOmissions(omissions)].join('\n'),
  ];
  return paragraphs.filter(Boolean).join('\n\n') || 'Nothing was left out.';
}

/** Returns the function that imports a selection, shows the summary and goes to Home. */
export function useCandidateImport(): (
  selection: MatchedCandidateList,
  choices: ImportChoices,
) => Promise<void> {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { showMessage, runWithProgress } = useDialogs();
  const runTransfer = useTransferRunner();

  return ({ candidates, omissions }, choices) =>
    runTransfer(
      async () => {
        const summary = await runWithProgress('Bringing them in', onProgress =>
          importCandidates(runtime, candidates, { ...choices, onProgress }),
        );
        navigation.navigate('Main', { screen: 'Circle' }, { pop: true });
        await showMessage({
          title:
            summary.addedCount > 0
              ? `${formatPeopleCount(summary.addedCount)} added`
              : 'Nobody new to add',
          message: describeSummary({
            ...summary,
            omissions: [...omissions, ...summary.omissions],
          }),
        });
      },
      () => 'Nobody was added',
    );
}
