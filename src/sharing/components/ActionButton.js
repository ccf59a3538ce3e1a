import Button from '../../ui/Button.js';
import { useSharingAction } from '../hooks/useSharingAction.js';

/** A Button that shows progress while `action` runs, and reports its failure. */
export default function ActionButton({ action, ...buttonProps }) {
  const { isPending, runAction } = useSharingAction();
  return <Button isLoading={isPending} onPress={() => runAction(action)} {...buttonProps} />;
}
