// Importing this module adds the messages that the first screen does not need.
import { i18n } from './i18n';
import { RESOURCES } from './resources';

for (const [language, messagesByNamespace] of Object.entries(RESOURCES)) {
  for (const [namespace, messages] of Object.entries(messagesByNamespace)) {
    i18n.addResourceBundle(language, namespace, messages);
  }
}
