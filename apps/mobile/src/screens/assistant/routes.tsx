import Sparkles from 'lucide-react-native/icons/sparkles';
import type { AssistantConfig, Faq, Product } from '@/api/generated';
import { i18n } from '@/i18n';
import type { AreaRoutes } from '@/navigation';
import { AssistantScreen } from './AssistantScreen';
import { FaqFormScreen } from './FaqFormScreen';
import { FaqsScreen } from './FaqsScreen';
import { HandoffScreen } from './HandoffScreen';
import { KnowledgeScreen } from './KnowledgeScreen';
import { ProductFormScreen } from './ProductFormScreen';
import { ProductImportScreen } from './ProductImportScreen';
import { ProductsScreen } from './ProductsScreen';
import { StyleScreen } from './StyleScreen';
import { TestChatScreen } from './TestChatScreen';
import { VocabularyScreen } from './VocabularyScreen';

/** A form takes its initial values as params, from the loaded screen that opens it. */
export type AssistantParamList = {
  Assistant: undefined;
  AssistantKnowledge: { config: AssistantConfig };
  AssistantStyle: { config: AssistantConfig };
  AssistantHandoff: { config: AssistantConfig };
  AssistantVocabulary: { config: AssistantConfig };
  AssistantTest: undefined;
  Faqs: undefined;
  FaqForm: { faq: Faq; isSuggestion?: boolean } | undefined;
  Products: undefined;
  ProductForm: { product: Product } | undefined;
  ProductImport: undefined;
};

const role = 'owner';

export const assistantRoutes: AreaRoutes = {
  screens: {
    Assistant: { component: AssistantScreen, path: 'assistant', role },
    AssistantKnowledge: { component: KnowledgeScreen, role },
    AssistantStyle: { component: StyleScreen, role },
    AssistantHandoff: { component: HandoffScreen, role },
    AssistantVocabulary: { component: VocabularyScreen, role },
    AssistantTest: { component: TestChatScreen, path: 'assistant/test', role },
    Faqs: { component: FaqsScreen, path: 'assistant/faqs', role },
    FaqForm: { component: FaqFormScreen, role },
    Products: { component: ProductsScreen, path: 'assistant/products', role },
    ProductForm: { component: ProductFormScreen, role },
    ProductImport: { component: ProductImportScreen, path: 'assistant/products/import', role },
  },
  moreEntries: [
    {
      route: 'Assistant',
      section: 'automation',
      icon: Sparkles,
      getTitle: () => i18n.t('assistant:title'),
      getSubtitle: () => i18n.t('assistant:subtitle'),
      role,
    },
  ],
};
