import { useState } from 'react';
import { ImportError, type ImportFailure } from '../../domain/transfer/ImportError';
import type { Notation } from '../../domain/transfer/parsedFile';
import type { ImportPlan } from '../../domain/transfer/planImport';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useServices } from '../../hooks/useServices';
import { previewImport, readDocument, saveImport } from '../../store/transfer/importThunks';

interface PreviewState {
  step: 'preview';
  fileName: string;
  text: string;
  plan: ImportPlan;
}

export type ImportState =
  | { step: 'intro' | 'picking' | 'reading' }
  | { step: 'failed'; failure: ImportFailure }
  | PreviewState
  | { step: 'saving'; plan: ImportPlan; progress: number }
  | { step: 'done'; plan: ImportPlan };

interface ImportFlow {
  state: ImportState;
  pickFile: () => Promise<void>;
  changeNotation: (preview: PreviewState, notation: Notation) => void;
  confirmImport: (preview: PreviewState) => Promise<void>;
  cancelImport: () => void;
}

/** Holds the state of one import, from choosing the file to the saved items. */
export function useImport(): ImportFlow {
  const dispatch = useAppDispatch();
  const saveChange = useSaveChange();
  const { documentPicker } = useServices();
  const [state, setState] = useState<ImportState>({ step: 'intro' });

  async function pickFile(): Promise<void> {
    setState({ step: 'picking' });
    try {
      const document = await documentPicker.pickDocument();
      if (!document) {
        setState({ step: 'intro' });
        return;
      }
      setState({ step: 'reading' });
      const text = await readDocument(document);
      const plan = dispatch(previewImport(text));
      setState({ step: 'preview', fileName: document.name, text, plan });
    } catch (error) {
      setState({
        step: 'failed',
        failure: error instanceof ImportError ? error.failure : { code: 'unreadable' },
      });
    }
  }

  function changeNotation(preview: PreviewState, notation: Notation): void {
    setState({ ...preview, plan: dispatch(previewImport(preview.text, notation)) });
  }

  async function confirmImport(preview: PreviewState): Promise<void> {
    const { plan } = preview;
    setState({ step: 'saving', plan, progress: 0 });
    const { isSaved } = await saveChange(
      saveImport(plan, (savedCount, totalCount) =>
        setState({ step: 'saving', plan, progress: savedCount / totalCount }),
      ),
    );
    setState(isSaved ? { step: 'done', plan } : preview);
  }

  const cancelImport = (): void => setState({ step: 'intro' });
  return { state, pickFile, changeNotation, confirmImport, cancelImport };
}
