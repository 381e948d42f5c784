import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { i18n } from '../../features/language/i18n.ts';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Page } from '../../ui/Page.tsx';
import { storageFailureText } from '../frame/report-unsaved.ts';

export function FailureScreen({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <Page title="Changing Table Map">
      <Notice
        icon={TriangleAlert}
        title={i18n.t('The app had to stop. Nothing that you saved was deleted.')}
        detail={storageFailureText(error)}
      >
        <Button label={i18n.t('Try again')} onPress={resetErrorBoundary} />
      </Notice>
    </Page>
  );
}
