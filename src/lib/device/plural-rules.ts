// Hermes has no Intl.PluralRules, and without it i18next uses English plurals in every language.
import "intl-pluralrules";
