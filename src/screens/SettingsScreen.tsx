import Constants from "expo-constants";
import { ScrollView, View } from "react-native";

import { hindranceOf, RemedyButton } from "@/components/AccessBanner";
import { Page } from "@/components/Page";
import { DeleteAllRow, ExportRow, ImportRow, SaveRawRow } from "@/components/settings/DataControls";
import { useSurfaces } from "@/components/surfaces";
import { Text } from "@/components/Text";
import { TickRow } from "@/components/TickRow";
import { SectionTitle, TabTitle } from "@/components/titles";
import { actions, useData, useReminderStatus, useT } from "@/lib/store";
import { languageOf, LANGUAGES } from "@/lib/store/language";

function NotificationStatus() {
  const t = useT();
  const surfaces = useSurfaces();
  const status = useReminderStatus((all) => all);
  const hindrance = hindranceOf(status, ["meds", "keepers"]);
  return (
    <View style={[surfaces.card, surfaces.padded]}>
      <Text role="status">
        {t(`access.${hindrance ?? (status.access ? "granted" : "checking")}`)}
      </Text>
      <View style={surfaces.buttons}>
        <RemedyButton hindrance={hindrance} />
      </View>
    </View>
  );
}

function LanguageChoice() {
  const t = useT();
  const surfaces = useSurfaces();
  const chosen = useData((data) => languageOf(data.settings.locale) ?? "system");
  return (
    <View role="radiogroup" aria-label={t("settings.language")} style={surfaces.card}>
      {Object.entries({ system: t("settings.deviceLanguage"), ...LANGUAGES }).map(
        ([locale, name], index) => (
          <TickRow
            key={locale}
            role="radio"
            text={name}
            ticked={locale === chosen}
            onPress={() => actions.chooseLanguage(locale)}
            style={index > 0 && surfaces.ruled}
          />
        ),
      )}
    </View>
  );
}

export function SettingsScreen() {
  const t = useT();
  const surfaces = useSurfaces();
  return (
    <Page inTabs>
      <ScrollView contentContainerStyle={surfaces.scrolled}>
        <TabTitle title={t("tabs.settings")} />
        <Text kind="section" level={2}>
          {t("settings.notifications")}
        </Text>
        <NotificationStatus />
        <SectionTitle>{t("settings.language")}</SectionTitle>
        <LanguageChoice />
        <SectionTitle>{t("settings.data")}</SectionTitle>
        <View style={surfaces.card}>
          <ExportRow />
          <ImportRow />
          <SaveRawRow style={surfaces.ruled} />
          <DeleteAllRow title={t("backup.deleteAll")} />
        </View>
        <SectionTitle>{t("settings.about")}</SectionTitle>
        <View style={[surfaces.card, surfaces.padded]}>
          <Text kind="strong">
            {t("settings.version", { version: Constants.expoConfig?.version })}
          </Text>
          <Text ink="quiet">{t("settings.notMedical")}</Text>
          <Text ink="quiet">{t("settings.privacy")}</Text>
        </View>
      </ScrollView>
    </Page>
  );
}
