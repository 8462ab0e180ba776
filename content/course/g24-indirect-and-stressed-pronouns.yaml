id: g24
kind: grammar
level: A2
title: { km: "សព្វនាម lui, leur, moi", en: "Indirect, stressed pronouns", fr: "Lui, leur, moi, eux" }
body: |
  ក្នុង «ឃើញគាត់» «ប្រាប់គាត់» និង «ជាមួយគាត់» ខ្មែរប្រើ «គាត់» ដដែល។ បារាំងជ្រើសសព្វនាមតាមតួនាទីរបស់វាក្នុងប្រយោគ។

  ## កម្មបទប្រយោល
  កិរិយាសព្ទខ្លះភ្ជាប់ទៅមនុស្សដោយ **à** ដូច «ទៅ» ឬ «ឱ្យ» របស់យើង៖ **parler à, téléphoner à, dire à, écrire à, donner à, demander à, répondre à**។ មនុស្សនោះក្លាយជា **lui** (ម្នាក់ ប្រុសក៏ដោយ ស្រីក៏ដោយ) ឬ **leur** (ច្រើននាក់) នៅមុខកិរិយាសព្ទ៖ **Je parle à Marie** ក្លាយជា **Je lui parle**។

  ## សព្វនាមសង្កត់
  ប្រើក្រោយធ្នាក់ (**avec, pour, chez, sans**) ក្រោយ **c'est** ឬដើម្បីសង្កត់ន័យដូច «ខ្ញុំវិញ»៖ **Moi, je reste**។

  | ប្រធាន | ប្រយោល | សង្កត់ |
  |---|---|---|
  | **je** | **me** | **moi** |
  | **tu** | **te** | **toi** |
  | **il** | **lui** | **lui** |
  | **elle** | **lui** | **elle** |
  | **nous** | **nous** | **nous** |
  | **vous** | **vous** | **vous** |
  | **ils** | **leur** | **eux** |
  | **elles** | **leur** | **elles** |

  ## កំហុសដែលជួបញឹកញាប់
  ន័យដូចគ្នា មិនប្រាកដថាប្រើសព្វនាមដូចគ្នាទេ។ «ខ្ញុំទូរសព្ទទៅគាត់» គឺ **Je lui téléphone** ប៉ុន្តែ **Je l'appelle** ព្រោះ **appeler** គ្មាន **à**។ សព្វនាម **leur** នេះមិនដែលថែម **-s** ទេ។
phrases:
  - { id: 1, fr: "Ma mère ? Je lui téléphone souvent.", km: "ម្ដាយខ្ញុំឬ? ខ្ញុំទូរសព្ទទៅគាត់ញឹកញាប់។" }
  - { id: 2, fr: "Je leur envoie de l'argent chaque mois.", km: "ខ្ញុំផ្ញើលុយទៅពួកគាត់រាល់ខែ។" }
  - { id: 3, fr: "Tu peux me donner ton adresse ?", km: "ឯងអាចឱ្យអាសយដ្ឋានមកខ្ញុំបានទេ?" }
  - { id: 4, fr: "Il ne nous a pas répondu.", km: "គាត់មិនបានឆ្លើយតបមកយើងទេ។" }
  - { id: 5, fr: "Dis-lui bonjour de ma part.", km: "ផ្ដាំសួរសុខទុក្ខគាត់ផង។" }
  - { id: 6, fr: "Ce cadeau est pour toi.", km: "កាដូនេះសម្រាប់ឯង។" }
  - { id: 7, fr: "On dîne chez eux ce soir.", km: "ល្ងាចនេះ យើងញ៉ាំបាយនៅផ្ទះពួកគេ។" }
  - { id: 8, fr: "Moi, je prends un thé. Et lui ?", km: "ខ្ញុំវិញ យកទឹកតែមួយពែង។ ចុះគាត់?" }
questions:
  - { id: 1, type: choice, prompt: "ជ្រើសសព្វនាមជំនួស à ta sœur។", text: "Tu parles à ta sœur ? Oui, je ___ parle.", answer: "lui", wrong: ["la", "elle", "leur"], why: "នៅមុខកិរិយាសព្ទ lui ប្រើបានទាំងប្រុសទាំងស្រី។" }
  - { id: 2, type: choice, prompt: "ជ្រើសសព្វនាម៖ «ខ្ញុំសរសេរទៅពួកគាត់»។", text: "Mes parents ? Je ___ écris.", answer: "leur", wrong: ["leurs", "les", "eux"], why: "écrire à មនុស្សច្រើននាក់ ប្រើ leur ដោយគ្មាន -s។" }
  - { id: 3, type: choice, prompt: "បំពេញ៖ «ខ្ញុំធ្វើការជាមួយពួកគេ»។", text: "Je travaille avec ___.", answer: "eux", wrong: ["ils", "leur", "les"], why: "ក្រោយធ្នាក់ ils ក្លាយជា eux។" }
  - { id: 4, type: choice, prompt: "បំពេញ៖ «ខ្ញុំជួយពួកគាត់»។", text: "Mes voisins ? Je ___ aide.", answer: "les", wrong: ["leur", "lui", "eux"], why: "aider គ្មាន à នៅមុខមនុស្សទេ ដូច្នេះប្រើសព្វនាមផ្ទាល់ les។" }
  - { id: 5, type: typed, prompt: "បំពេញ៖ «មកផ្ទះខ្ញុំមក»។", text: "Viens chez ___.", answer: "moi", why: "ក្រោយ chez ប្រើសព្វនាមសង្កត់ moi។" }
  - { id: 6, type: typed, prompt: "សរសេរសព្វនាមជំនួស à Paul។", text: "Je ___ ai donné la clé.", answer: "lui", why: "à និងមនុស្សម្នាក់ ក្លាយជា lui នៅមុខ avoir។" }
  - { id: 7, type: typed, prompt: "សរសេរសព្វនាមជំនួស Marie។", text: "C'est pour Marie ? Oui, c'est pour ___.", answer: "elle", why: "ក្រោយធ្នាក់ ស្ត្រីម្នាក់គឺ elle មិនមែន lui ទេ។" }
  - { id: 8, type: listen, prompt: "តើទូរសព្ទទៅនរណា? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "Je leur téléphone.", wrong: ["Je lui téléphone.", "Je te téléphone.", "Je vous téléphone."], ipa: ["ʒə lœʁ telefɔn", "ʒə lɥi telefɔn", "ʒə tə telefɔn", "ʒə vu telefɔn"], why: "leur មានន័យថា «ទៅពួកគេ»។" }
  - { id: 9, type: listen, prompt: "តើនៅផ្ទះនរណា? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "chez eux", wrong: ["chez elle", "chez nous", "chez vous"], ipa: ["ʃe z‿ø", "ʃe z‿ɛl", "ʃe nu", "ʃe vu"], why: "chez eux (នៅផ្ទះពួកគេ) ភ្ជាប់ដោយ z ហើយបញ្ចប់ដោយស្រៈ eu។" }
  - { id: 10, type: choice, prompt: "មិត្តអ្នកថា J'ai faim។ ឆ្លើយថា «ខ្ញុំក៏អ៊ីចឹងដែរ»។", answer: "Moi aussi.", wrong: ["Je aussi.", "Me aussi.", "Mon aussi."], why: "ពេលគ្មានកិរិយាសព្ទ ត្រូវប្រើសព្វនាមសង្កត់។" }
