id: g38
kind: grammar
level: B1
title: { km: "ការនាំសម្ដី", en: "Reported speech", fr: "Le discours rapporté" }
body: |
  ខ្មែរនាំសម្ដីគេដោយពាក្យ «ថា» ហើយទុកកិរិយាសព្ទនៅដដែល៖ «គាត់ប្រាប់ថាគាត់ឈឺ»។ បារាំងជ្រើសពាក្យភ្ជាប់តាមប្រភេទប្រយោគ ហើយជួនកាលត្រូវប្ដូរកាលផង។

  ## ពាក្យភ្ជាប់
  | ខ្មែរ | បារាំង |
  |---|---|
  | ប្រាប់ថា | **dire que** |
  | សួរថា…ឬអត់ | **demander si** |
  | សួរថា…អ្វី | **demander ce que** |
  | សួរថា…ឯណា | **demander où** |
  | ប្រាប់ឱ្យ | **dire de** និងទម្រង់ដើម |
  | ប្រាប់កុំឱ្យ | **dire de ne pas** |

  ## ពេលគេនិយាយកាលពីមុន
  ក្រោយ **il dit** កាលនៅដដែល។ ក្រោយ **il a dit** កាលថយក្រោយមួយជំហាន ហើយ **imparfait** មិនប្ដូរទេ។

  | សម្ដីដើម | **Il a dit…** |
  |---|---|
  | **Je pars** | **qu'il partait** |
  | **J'ai payé** | **qu'il avait payé** |
  | **Je viendrai** | **qu'il viendrait** |
  | **Je vais sortir** | **qu'il allait sortir** |

  បើថ្ងៃនោះកន្លងផុតយូរហើយ **hier** ក្លាយជា **la veille** (មួយថ្ងៃមុននោះ) ហើយ **demain** ក្លាយជា **le lendemain** (ថ្ងៃបន្ទាប់)។

  ## កំហុសដែលជួបញឹកញាប់
  ខ្មែរអាចថា «សួរថាតើ…» ប៉ុន្តែបារាំងមិនទុក **est-ce que** ក្នុងសំណួរដែលនាំមកទេ៖ **Il demande si tu viens. Il demande ce que tu fais.**
phrases:
  - { id: 1, fr: "Elle dit qu'elle est en retard.", km: "នាងប្រាប់ថានាងមកយឺត។" }
  - { id: 2, fr: "Il demande si vous êtes libre demain.", km: "គាត់សួរថា ស្អែកលោកទំនេរឬអត់។" }
  - { id: 3, fr: "Ma mère me demande ce que je mange.", km: "ម្ដាយខ្ញុំសួរថាខ្ញុំញ៉ាំអ្វី។" }
  - { id: 4, fr: "Le médecin m'a dit de me reposer.", km: "គ្រូពេទ្យប្រាប់ឱ្យខ្ញុំសម្រាក។" }
  - { id: 5, fr: "L'agent m'a demandé où j'habitais.", km: "មន្ត្រីបានសួរថាខ្ញុំរស់នៅឯណា។" }
  - { id: 6, fr: "Il a expliqué qu'il avait perdu son billet.", km: "គាត់បានពន្យល់ថាគាត់បាត់សំបុត្រ។" }
  - { id: 7, fr: "Elle a promis qu'elle rappellerait le lendemain.", km: "នាងបានសន្យាថានឹងទូរសព្ទមកវិញនៅថ្ងៃបន្ទាប់។" }
  - { id: 8, fr: "On nous a demandé de ne pas faire de bruit.", km: "គេបានសុំយើងកុំឱ្យធ្វើសំឡេងរំខាន។" }
questions:
  - { id: 1, type: choice, prompt: "គាត់សួរ «Est-ce que tu as faim ?»។ នាំសម្ដីនេះ។", text: "Il demande ___ j'ai faim.", answer: "si", wrong: ["que", "ce que", "de"], why: "សំណួរដែលឆ្លើយ «បាទ ឬទេ» នាំដោយ si។" }
  - { id: 2, type: choice, prompt: "នាងសួរ «Qu'est-ce que tu fais ?»។ នាំសម្ដីនេះ។", text: "Elle demande ___ je fais.", answer: "ce que", wrong: ["quoi", "ce qui", "que"], why: "qu'est-ce que ក្លាយជា ce que។" }
  - { id: 3, type: choice, prompt: "ខែមុន គាត់និយាយ «Je viendrai demain»។ នាំសម្ដីនេះ។", text: "Il a dit qu'il ___ le lendemain.", answer: "viendrait", wrong: ["viendrai", "était venu", "vienne"], why: "ក្រោយ il a dit អនាគតកាលក្លាយជា conditionnel។" }
  - { id: 4, type: choice, prompt: "តើ «គាត់ប្រាប់ខ្ញុំកុំឱ្យចេញក្រៅ» ថាម៉េច?", answer: "Il m'a dit de ne pas sortir.", wrong: ["Il m'a dit que ne pas sortir.", "Il m'a dit de ne sors pas.", "Il m'a dit si je ne sors pas."], why: "ការហាមនាំដោយ de ne pas និងទម្រង់ដើម។" }
  - { id: 5, type: typed, prompt: "គាត់និយាយ «Signez ici»។ សរសេរពាក្យភ្ជាប់។", text: "Il me demande ___ signer ici.", answer: "de", why: "ប្រយោគបញ្ជាក្លាយជា de និងទម្រង់ដើម។" }
  - { id: 6, type: typed, prompt: "ឆ្នាំមុន នាងនិយាយ «Je suis malade»។ នាំសម្ដីដោយប្ដូរកាល។", text: "Elle a dit qu'elle ___ malade.", answer: "était", why: "បច្ចុប្បន្នកាលក្លាយជា imparfait។" }
  - { id: 7, type: typed, prompt: "គាត់និយាយ «J'ai fini»។ នាំសម្ដីដោយប្ដូរកាល។", text: "Il a dit qu'il ___ fini.", answer: "avait", why: "passé composé ក្លាយជា plus-que-parfait។" }
  - { id: 8, type: listen, prompt: "តើគាត់បានប្រាប់អ្វី? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "Il a dit qu'il partirait.", wrong: ["Il a dit qu'il partait.", "Il dit qu'il partira.", "Il a dit qu'il était parti."], ipa: ["il a di kil paʁtiʁɛ", "il a di kil paʁtɛ", "il di kil paʁtiʁa", "il a di kil etɛ paʁti"], why: "partirait នាំសម្ដីដើម je partirai (ខ្ញុំនឹងចេញទៅ)។" }
  - { id: 9, type: listen, prompt: "តើនាងសួរអ្វី? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "Elle demande si tu manges.", wrong: ["Elle demande ce que tu manges.", "Elle demande où tu manges.", "Elle demande quand tu manges."], ipa: ["ɛl dəmɑ̃d si ty mɑ̃ʒ", "ɛl dəmɑ̃d sə kə ty mɑ̃ʒ", "ɛl dəmɑ̃d u ty mɑ̃ʒ", "ɛl dəmɑ̃d kɑ̃ ty mɑ̃ʒ"], why: "si ប្រាប់ថានាងសួរថា ឯងញ៉ាំឬអត់។" }
  - { id: 10, type: choice, prompt: "ពេលនាំសម្ដីដែលគេនិយាយយូរមកហើយ តើ hier ក្លាយជាអ្វី?", answer: "la veille", wrong: ["le lendemain", "ce jour-là", "demain"], why: "la veille គឺមួយថ្ងៃមុនថ្ងៃដែលគេនិយាយ។" }
