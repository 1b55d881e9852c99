import {Card, IconDisc, Text} from '../common';

interface Props {
  passed: boolean;
  title: string;
  message: string;
}

export function CheckResultCard({passed, title, message}: Props) {
  return (
    <Card className="items-center gap-2 p-4">
      <IconDisc
        large
        icon={passed ? 'shield-check' : 'shield-alert'}
        tone={passed ? 'green' : 'red'}
      />
      <Text role="heading" size={20} weight="bold" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
    </Card>
  );
}
