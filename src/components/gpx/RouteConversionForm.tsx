import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  buildRouteDrafts,
  suggestRouteName,
} from '../../domain/routeConversion/routeNames';
import type { RouteSource } from '../../domain/routeConversion/types';
import { MAX_ROUTE_NAME_LENGTH } from '../../domain/routes/types';
import { useConvertedRouteSaving } from '../../hooks/gpx/useConvertedRouteSaving';
import { useRouteConversion } from '../../hooks/gpx/useRouteConversion';
import { SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { Button } from '../common/Button';
import { ScreenFooter } from '../common/ScreenFooter';
import { TextField } from '../common/TextField';
import {
  ConversionMapCard,
  ConversionPlaceholderCard,
  type SourceOrigin,
} from './ConversionMapCard';
import { ConversionNotes } from './ConversionNotes';
import { LineChooser } from './LineChooser';
import { MarkerSummary } from './MarkerSummary';

interface RouteConversionFormProps {
  source: RouteSource;
  origin: SourceOrigin;
  /** Suggested when `source` has no name. */
  fallbackName: string;
  /** Scrolls with the preview, so that it leaves room for the keyboard. */
  header?: ReactNode;
}

/** Previews the routes that `source` becomes, and saves them. */
export function RouteConversionForm({
  source,
  origin,
  fallbackName,
  header,
}: RouteConversionFormProps): ReactElement {
  const { t } = useTranslation();
  const [lineIndex, setLineIndex] = useState(0);
  const [typedName, setTypedName] = useState<string | null>(null);
  const { isSaving, saveDrafts } = useConvertedRouteSaving(typedName !== null);
  const conversion = useRouteConversion(source, lineIndex);
  const name = typedName ?? suggestRouteName(source, fallbackName, lineIndex);
  const hasName = name.trim() !== '';

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled">
        {header}
        <View style={styles.content}>
          {source.type === 'lines' && source.lines.length > 1 && (
            <LineChooser
              lines={source.lines}
              selectedIndex={lineIndex}
              onSelect={setLineIndex}
            />
          )}
          {conversion ? (
            <ConversionMapCard
              key={lineIndex}
              conversion={conversion}
              origin={origin}
            />
          ) : (
            <ConversionPlaceholderCard />
          )}
          {conversion && (
            <>
              <ConversionNotes
                sourceType={source.type}
                conversion={conversion}
              />
              <MarkerSummary routes={conversion.routes} />
            </>
          )}
        </View>
      </ScrollView>
      {/* Outside the scroll view, so that the reason for a disabled Save is always visible. */}
      <TextField
        label={t('gpx.preview.name')}
        value={name}
        maxLength={MAX_ROUTE_NAME_LENGTH}
        errorMessage={hasName ? null : t('gpx.preview.missingName')}
        onChangeText={setTypedName}
        style={styles.nameField}
      />
      <ScreenFooter>
        <Button
          icon={Check}
          label={t('gpx.preview.save', {
            count: conversion?.routes.length ?? 1,
          })}
          isDisabled={!hasName || !conversion}
          isBusy={isSaving}
          onPress={() =>
            conversion && saveDrafts(buildRouteDrafts(conversion, name))
          }
          style={styles.saveButton}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  nameField: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
  saveButton: { flex: 1 },
});
