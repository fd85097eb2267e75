import type { ReactElement } from 'react';
import { AppText, Column, type AppTextProps } from '../atoms';

interface PageHeadingProps {
  title: string;
  subtitle: string;
  titleLanguage?: AppTextProps['language'];
  subtitleLanguage?: AppTextProps['language'];
}

export function PageHeading({ title, subtitle, titleLanguage, subtitleLanguage }: PageHeadingProps): ReactElement {
  return (
    <Column gap="xs">
      <AppText role="heading" variant="title" language={titleLanguage}>
        {title}
      </AppText>
      <AppText color="neutral" language={subtitleLanguage}>
        {subtitle}
      </AppText>
    </Column>
  );
}
