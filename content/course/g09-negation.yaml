id: g09
kind: grammar
level: A1
title: { km: "ប្រយោគបដិសេធ", en: "Negation: ne…pas", fr: "La négation" }
body: |
  ខ្មែរបដិសេធដោយពាក្យពីរ គឺ «មិន…ទេ»។ បារាំងក៏ប្រើពីរដែរ គឺ **ne…pas**។ ខុសគ្នាត្រង់ថា «ទេ» នៅចុងប្រយោគ រីឯ **pas** នៅជាប់ក្រោយកិរិយាសព្ទភ្លាម៖ **Je ne parle pas anglais** (ខ្ញុំមិននិយាយអង់គ្លេសទេ)។

  នៅមុខស្រៈ **ne** ក្លាយជា **n'**៖ **Il n'est pas là**។

  ## «គ្មាន»
  ក្រោយ **pas** ពាក្យ **un**, **une** និង **des** ក្លាយជា **de** (ឬ **d'** នៅមុខស្រៈ)។ រីឯ **le, la, les** នៅដដែល ហើយក្រោយ **être** ក៏គ្មានអ្វីប្ដូរដែរ។

  | ស្រប | បដិសេធ |
  |---|---|
  | **J'ai une moto** | **Je n'ai pas de moto** |
  | **Il y a des œufs** | **Il n'y a pas d'œufs** |
  | **J'aime le thé** | **Je n'aime pas le thé** |
  | **C'est un taxi** | **Ce n'est pas un taxi** |

  ## ក្នុងភាសានិយាយ
  ជនជាតិបារាំងច្រើនលេប **ne** ចោល៖ **C'est pas grave** (មិនអីទេ)។ ដូច្នេះពេលស្ដាប់ ត្រូវចាំស្ដាប់ពាក្យ **pas**។ ពេលសរសេរ ត្រូវដាក់ទាំងពីរ។

  ## កំហុសដែលជួបញឹកញាប់
  កុំរុញ **pas** ទៅចុងប្រយោគតាមពាក្យ «ទេ»។ **Ne** និង **pas** គៀបតែកិរិយាសព្ទប៉ុណ្ណោះ។
phrases:
  - { id: 1, fr: "Je ne parle pas anglais.", km: "ខ្ញុំមិនចេះនិយាយអង់គ្លេសទេ។" }
  - { id: 2, fr: "Il n'est pas là.", km: "គាត់មិននៅទេ។" }
  - { id: 3, fr: "Nous ne travaillons pas aujourd'hui.", km: "ថ្ងៃនេះយើងមិនធ្វើការទេ។" }
  - { id: 4, fr: "Je n'ai pas de voiture.", km: "ខ្ញុំគ្មានឡានទេ។" }
  - { id: 5, fr: "Ils n'ont pas d'enfants.", km: "ពួកគាត់គ្មានកូនទេ។" }
  - { id: 6, fr: "Il n'y a pas de problème.", km: "គ្មានបញ្ហាទេ។" }
  - { id: 7, fr: "Elle n'aime pas le fromage.", km: "នាងមិនចូលចិត្តឈីសទេ។" }
  - { id: 8, fr: "Ce n'est pas un taxi.", km: "នេះមិនមែនជាតាក់ស៊ីទេ។" }
questions:
  - { id: 1, type: choice, prompt: "តើ «ខ្ញុំមិននិយាយចិនទេ» ថាម៉េច?", answer: "Je ne parle pas chinois.", wrong: ["Je ne parle chinois pas.", "Je ne pas parle chinois.", "Je pas parle chinois."], why: "ne នៅមុខ ហើយ pas នៅជាប់ក្រោយកិរិយាសព្ទ។" }
  - { id: 2, type: choice, prompt: "បំពេញ៖ «ខ្ញុំគ្មានកង់ទេ»។", text: "Je n'ai pas ___ vélo.", answer: "de", wrong: ["une", "des", "d'"], why: "ក្រោយ pas ពាក្យ un ក្លាយជា de។" }
  - { id: 3, type: choice, prompt: "បំពេញ៖ «គាត់មិនចូលចិត្តកាហ្វេទេ»។", text: "Il n'aime pas ___ café.", answer: "le", wrong: ["de", "la", "des"], why: "le មិនប្ដូរក្នុងប្រយោគបដិសេធទេ។" }
  - { id: 4, type: choice, prompt: "បំពេញ៖ «នេះមិនមែនជាស្វាយទេ»។", text: "Ce n'est pas ___ mangue.", answer: "une", wrong: ["de", "un", "d'"], why: "ក្រោយ être ពាក្យ une នៅដដែល។" }
  - { id: 5, type: typed, prompt: "បំពេញ៖ «យើងមិនមែនជាជនជាតិបារាំងទេ»។", text: "Nous ne sommes ___ français.", answer: "pas", why: "ពាក្យទីពីរនៃការបដិសេធគឺ pas។" }
  - { id: 6, type: typed, prompt: "ប្ដូរ Elle est malade ជាបដិសេធ ដោយប្រើ ne និង pas។", text: "Elle ___ malade.", answer: "n'est pas", why: "est ផ្ដើមដោយស្រៈ ដូច្នេះ ne ក្លាយជា n'។" }
  - { id: 7, type: typed, prompt: "ប្ដូរ Il y a des taxis ជាបដិសេធ។", text: "Il n'y a pas ___ taxis.", answer: "de", why: "ក្រោយ pas ពាក្យ des ក្លាយជា de។" }
  - { id: 8, type: listen, prompt: "ស្ដាប់ រួចជ្រើសប្រយោគដែលអ្នកឮ។", answer: "Je n'ai pas faim.", wrong: ["J'ai faim.", "Je n'ai pas froid.", "Il n'a pas faim."], ipa: ["ʒə ne pa fɛ̃", "ʒe fɛ̃", "ʒə ne pa fʁwa", "il na pa fɛ̃"], why: "អ្នកឮ pas និង faim៖ «ខ្ញុំមិនឃ្លានទេ»។" }
  - { id: 9, type: listen, prompt: "មាន ឬគ្មាន? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "Il n'y a pas de clé.", wrong: ["Il n'a pas de clé.", "Il y a des clés.", "Il y a deux clés."], ipa: ["il nj a pa də kle", "il na pa də kle", "il j a de kle", "il j a dø kle"], why: "il n'y a pas de គឺបដិសេធរបស់ il y a។" }
  - { id: 10, type: choice, prompt: "បំពេញ៖ «នាងគ្មានមិត្តនៅទីនេះទេ»។", text: "Elle n'a pas ___ ici.", answer: "d'amis", wrong: ["de amis", "amis", "un amis"], why: "នៅមុខស្រៈ de ក្លាយជា d'។" }
