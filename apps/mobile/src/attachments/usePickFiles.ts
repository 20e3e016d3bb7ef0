import { useToast } from '@/design';
import { useNative, type LocalFile, type PickOptions } from '@/native';

import { getSizeProblem } from './limits';
import { useReportFileError } from './useReportFileError';

/** Returns a function that opens the picker. Empty and oversized files are reported and left out. */
export function usePickFiles(): (options?: PickOptions) => Promise<LocalFile[]> {
  const { files } = useNative();
  const showToast = useToast();
  const reportError = useReportFileError();
  return async options => {
    const pickedFiles = await files.pick(options).catch((error: unknown) => {
      reportError(error);
      return [];
    });
    const problems = pickedFiles.flatMap(file => {
      const problem = getSizeProblem(file);
      return problem ? `${file.name}: ${problem}` : [];
    });
    if (problems.length > 0) {
      showToast({ message: problems.join('\n'), tone: 'danger' });
    }
    return pickedFiles.filter(file => getSizeProblem(file) === null);
  };
}
