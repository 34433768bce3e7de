import { useMutation } from '@tanstack/react-query';
import { showToast } from '@/components/ui/toast';
import { offWhenBackApi } from '@/lib/api/off-when-back';

const onError = ({ message }: Error) => showToast({ kind: 'warn', title: message });

/** The order shows on a machine once the server has it: the poll brings it. */
export function useOffWhenBack() {
  return {
    give: useMutation({ mutationFn: offWhenBackApi.give, onError }),
    cancel: useMutation({ mutationFn: offWhenBackApi.cancel, onError }),
  };
}
