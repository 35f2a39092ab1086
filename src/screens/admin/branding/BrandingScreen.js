import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {observer} from 'mobx-react-lite';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  BottomBar,
  Button,
  Header,
  Notice,
  Screen,
  showToast,
} from '../../../components';
import {brandColorsSchema, parseHexColor} from '../../../domain/brandColors';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {useStores} from '../../../hooks/useStores';
import {useUnsavedChangesGuard} from '../../../hooks/useUnsavedChangesGuard';
import {updateColors} from '../../../services/api/branding';
import {BRAND_SWATCHES, ThemeProvider} from '../../../theme';
import {ConnectionNotice} from '../ConnectionNotice';
import {BrandPreview} from './BrandPreview';
import {ColorCard} from './ColorCard';
import {LogoCard} from './LogoCard';

export const BrandingScreen = observer(function BrandingScreen({navigation}) {
  const {t} = useTranslation('admin');
  const {api, session} = useStores();
  const getErrorMessage = useErrorMessage();
  const {name, primaryColor, secondaryColor} = session.company;
  const {control, handleSubmit, formState} = useForm({
    mode: 'onTouched',
    resolver: zodResolver(brandColorsSchema),
    defaultValues: {primaryColor, secondaryColor},
  });
  const typedColors = useWatch({control});
  const leaveScreen = useUnsavedChangesGuard(formState.isDirty);
  const mutation = useMutation({
    mutationFn: async colors =>
      session.setCompany(await updateColors(api, colors)),
    onSuccess: () => showToast({message: t('branding.saved')}),
  });
  const submit = handleSubmit(colors =>
    mutation.mutate(colors, {
      onSuccess: () => leaveScreen(() => navigation.goBack()),
    }),
  );

  return (
    <ThemeProvider
      primaryColor={parseHexColor(typedColors.primaryColor)}
      secondaryColor={parseHexColor(typedColors.secondaryColor)}
    >
      <Screen
        header={<Header title={t('menu:branding')} />}
        footer={
          <BottomBar>
            {mutation.error && (
              <Notice
                icon="warning"
                message={getErrorMessage(mutation.error)}
              />
            )}
            <Button
              label={t('common:save')}
              isLoading={mutation.isPending}
              onPress={submit}
            />
          </BottomBar>
        }
      >
        <ConnectionNotice />
        <BrandPreview companyName={name} />
        <LogoCard />
        <ColorCard
          control={control}
          name="primaryColor"
          swatches={BRAND_SWATCHES.primary}
        />
        <ColorCard
          control={control}
          name="secondaryColor"
          swatches={BRAND_SWATCHES.secondary}
        />
      </Screen>
    </ThemeProvider>
  );
});
