id: g39
kind: grammar
level: B1
title: { km: "«ត្រូវបាន» និង «ដោយ»", en: "Passive and gerund", fr: "Passif et gérondif" }
body: |
  លិខិតរដ្ឋបាលខ្មែរសរសេរថា «ពាក្យសុំត្រូវបានទទួលយក» ឬ «សូមឆ្លើយតបដោយភ្ជាប់ឯកសារ»។ លិខិតបារាំងក៏ពោរពេញដោយទម្រង់ទាំងពីរនេះដែរ។

  ## «ត្រូវបាន»
  ប្រយោគអកម្ម (**le passif**) ប្រើ **être** និងទម្រង់អតីត ដែលប្ដូរតាមប្រធាន។ ពាក្យ **par** ប្រាប់ថានរណាជាអ្នកធ្វើ៖ **La lettre est signée par le maire**។ កាលរបស់ **être** ប្រាប់ថារឿងនោះរួចហើយឬនៅ។

  | **Le dossier…** | ន័យ |
  |---|---|
  | **est examiné** | គេពិនិត្យ |
  | **a été examiné** | គេពិនិត្យរួចហើយ |
  | **sera examiné** | គេនឹងពិនិត្យ |
  | **doit être examiné** | ត្រូវតែពិនិត្យ |

  ពេលនិយាយធម្មតា គេច្រើនប្រើ **on** ដូចយើងប្រើ «គេ»៖ **On a examiné le dossier**។

  ## «ដោយ» និង «បណ្ដើរ»
  **Le gérondif** គឺ **en** និងគល់របស់ **nous** ថែម **-ant**៖ **en signant, en remplissant, en faisant**។ មានទម្រង់ពិសេសបី៖ **en étant, en ayant, en sachant**។

  - មធ្យោបាយ៖ **Répondez en utilisant ce formulaire**
  - សកម្មភាពពីរក្នុងពេលតែមួយ៖ **Il mange en marchant** (ដើរបណ្ដើរ ញ៉ាំបណ្ដើរ)

  សកម្មភាពទាំងពីរត្រូវមានអ្នកធ្វើតែមួយ។

  ## កំហុសដែលជួបញឹកញាប់
  «ត្រូវ» ក្នុង «ត្រូវបាន» មិនមែនជា **devoir** ទេ។ **La facture a été payée** គឺបង់រួចហើយ រីឯ **La facture doit être payée** គឺអ្នកនៅជំពាក់គេ។
phrases:
  - { id: 1, fr: "Votre demande a été acceptée.", km: "ពាក្យសុំរបស់លោកត្រូវបានទទួលយក។" }
  - { id: 2, fr: "Vous serez informé par courrier.", km: "គេនឹងជូនដំណឹងដល់លោកតាមលិខិត។" }
  - { id: 3, fr: "Ce document doit être signé par les deux parents.", km: "ឯកសារនេះត្រូវតែចុះហត្ថលេខាដោយឪពុក និងម្ដាយ។" }
  - { id: 4, fr: "Les dossiers incomplets ne sont pas examinés.", km: "សំណុំឯកសារមិនគ្រប់ មិនត្រូវបានពិនិត្យទេ។" }
  - { id: 5, fr: "La somme sera versée sur votre compte.", km: "ទឹកប្រាក់នឹងត្រូវបានបញ្ចូលក្នុងគណនីរបស់លោក។" }
  - { id: 6, fr: "Inscrivez-vous en remplissant ce formulaire.", km: "សូមចុះឈ្មោះដោយបំពេញពាក្យនេះ។" }
  - { id: 7, fr: "En arrivant, présentez-vous à l'accueil.", km: "ពេលមកដល់ សូមបង្ហាញខ្លួននៅកន្លែងទទួលភ្ញៀវ។" }
  - { id: 8, fr: "Il est interdit de téléphoner en conduisant.", km: "ហាមបើកបរបណ្ដើរ និយាយទូរសព្ទបណ្ដើរ។" }
questions:
  - { id: 1, type: choice, prompt: "ជ្រើសទម្រង់ដែលត្រូវនឹងប្រធាន។", text: "Votre carte a été ___ hier.", answer: "envoyée", wrong: ["envoyé", "envoyer", "envoyant"], why: "ក្នុងប្រយោគអកម្ម ទម្រង់អតីតដើរតាម carte ដែលជាភេទស្រី។" }
  - { id: 2, type: choice, prompt: "តើប្រយោគណាប្រាប់ថា ថ្លៃជួលបានបង់រួចហើយ?", answer: "Le loyer a été payé.", wrong: ["Le loyer sera payé.", "Le loyer doit être payé.", "Le loyer va être payé."], why: "a été ជា passé composé របស់ être ដូច្នេះរឿងនេះរួចហើយ។" }
  - { id: 3, type: choice, prompt: "បំពេញ៖ «សូមណាត់ជួបដោយហៅទៅលេខនេះ»។", text: "Prenez rendez-vous ___ ce numéro.", answer: "en appelant", wrong: ["par appeler", "en appeler", "en appelé"], why: "«ដោយ» នៅមុខកិរិយាសព្ទ គឺ en និងកន្ទុយ -ant។" }
  - { id: 4, type: choice, prompt: "ជ្រើសប្រយោគអកម្មដែលមានន័យ និងកាលដូចគ្នា។", text: "On annulera le vol.", answer: "Le vol sera annulé.", wrong: ["Le vol a été annulé.", "Le vol était annulé.", "Le vol aura annulé."], why: "annulera ជាអនាគតកាល ដូច្នេះ être ក្លាយជា sera។" }
  - { id: 5, type: typed, prompt: "បំពេញ៖ «លិខិតត្រូវបានចុះហត្ថលេខាដោយនាយក»។", text: "La lettre a été signée ___ le directeur.", answer: "par", why: "«ដោយ» នៅមុខអ្នកធ្វើ គឺ par។" }
  - { id: 6, type: typed, prompt: "បំពេញ gérondif។", text: "On progresse en ___ (faire) des exercices.", answer: "faisant", why: "nous faisons ផ្ដល់គល់ fais- រួចថែម -ant។" }
  - { id: 7, type: typed, prompt: "បំបែក être ជា futur simple៖ «ថ្លៃចំណាយនឹងត្រូវបានសងវិញ»។", text: "Les frais ___ remboursés.", answer: "seront", why: "les frais ជាពហុវចនៈ ដូច្នេះប្រើ seront។" }
  - { id: 8, type: listen, prompt: "គាត់ជាអ្នកបង់ ឬអ្នកទទួល? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "Il a été payé.", wrong: ["Il a payé.", "Il avait payé.", "Il sera payé."], ipa: ["il a ete peje", "il a peje", "il avɛ peje", "il səʁa peje"], why: "ពាក្យ été ប្រាប់ថាគេបានបង់ប្រាក់ឱ្យគាត់។" }
  - { id: 9, type: listen, prompt: "តើអ្នកឮ gérondif មួយណា?", answer: "en sortant", wrong: ["en partant", "en portant", "en sachant"], ipa: ["ɑ̃ sɔʁtɑ̃", "ɑ̃ paʁtɑ̃", "ɑ̃ pɔʁtɑ̃", "ɑ̃ saʃɑ̃"], why: "en sortant មកពី sortir មានន័យថា «ពេលចេញក្រៅ»។" }
  - { id: 10, type: choice, prompt: "ជ្រើស gérondif របស់ choisir។", answer: "en choisissant", wrong: ["en choisant", "en choisirant", "en choisi"], why: "nous choisissons ផ្ដល់គល់ choisiss-។" }
