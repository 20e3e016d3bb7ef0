import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Branch } from '@/api/generated';
import { ListPanel, ListRow, moveItem, ReorderControl, Row } from '@/design';
import { useErrorToast } from '@/forms';
import { useReorderBranches } from './queries';

interface BranchListProps {
  branches: Branch[];
  onEdit: (branch: Branch) => void;
}

export function BranchList({ branches, onEdit }: BranchListProps) {
  const { t } = useTranslation('company');
  const showError = useErrorToast('company');
  const reorderBranches = useReorderBranches();

  function moveBranch(fromIndex: number, toIndex: number) {
    reorderBranches.mutate(moveItem(branches, fromIndex, toIndex), {
      onError: showError,
    });
  }

  return (
    <ListPanel>
      {branches.map((branch, index) => (
        <Row key={branch.id} gap="none">
          <ListRow
            icon={MapPin}
            title={branch.name}
            subtitle={branch.address || t('branches.noAddress')}
            accessibilityLabel={t('branches.edit', { name: branch.name })}
            hasChevron={branches.length === 1}
            onPress={() => onEdit(branch)}
            style={styles.row}
            testID="branch-row"
          />
          {branches.length > 1 && (
            <ReorderControl
              name={branch.name}
              index={index}
              itemCount={branches.length}
              onMove={moveBranch}
            />
          )}
        </Row>
      ))}
    </ListPanel>
  );
}

const styles = StyleSheet.create({ row: { flex: 1 } });
