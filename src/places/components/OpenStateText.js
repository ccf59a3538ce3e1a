import Text from '../../ui/Text.js';

/** Shows a result of describeOpenState. `variant` is 'body' or 'secondary'. */
export default function OpenStateText({ openState, variant = 'body' }) {
  const { label, detail, color } = openState;
  return (
    <Text variant={variant} color="textMuted">
      <Text variant={color === 'textMuted' ? variant : `${variant}Strong`} color={color}>
        {label}
      </Text>
      {detail && ` · ${detail}`}
    </Text>
  );
}
