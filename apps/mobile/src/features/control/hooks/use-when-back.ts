import { useMutation } from '@tanstack/react-query';
import { showToast } from '@/components/ui/toast';
import { whenBackApi } from '@/lib/api/when-back';

const onError = ({ message }: Error) => showToast({ kind: 'warn', title: message });

/** The order shows on a machine once the server has it: the poll brings it. */
export function useWhenBack() {
  return {
    give: useMutation({ mutationFn: whenBackApi.give, onError }),
    cancel: useMutation({ mutationFn: whenBackApi.cancel, onError }),
  };
}
