import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { SupportButton } from '@/components/SupportButton';
import type { Tone } from '@/theme/colors';

interface ArticleScreenProps {
  title: string;
  sections: { icon: IconName; tone: Tone; heading: string; body: string }[];
}

export function ArticleScreen({ title, sections }: ArticleScreenProps) {
  return (
    <ScrollScreen header={<StackHeader title={title} />}>
      {sections.map(({ icon, tone, heading, body }) => (
        <Card key={heading}>
          <Row>
            <IconTile icon={icon} tone={tone} />
            <AppText variant="rowTitle" role="heading" style={styles.heading}>
              {heading}
            </AppText>
          </Row>
          <AppText tone="neutral">{body}</AppText>
        </Card>
      ))}
      <SupportButton />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ heading: { flex: 1 } });
