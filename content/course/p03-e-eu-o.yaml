id: p03
kind: sounds
level: A1
title: { km: "ស្រៈ é, è, e, eu, o", en: "é, è, e, eu and o", fr: "Des, deux, dos" }
body: |
  ត្រចៀកខ្មែរធ្លាប់ញែកស្រៈច្រើនរួចហើយ។ ចំពោះស្រៈក្រុមនេះ រឿងសំខាន់គឺបបូរមាត់៖ ញញឹម ឬមូល។

  | សំឡេង | រាងមាត់ | ឧទាហរណ៍ |
  |---|---|---|
  | **é** /e/ | ញញឹម បើកតិច | **les, le thé** |
  | **è** /ɛ/ | ញញឹម បើកធំ | **le père** |
  | **e** /ə/ | មូលបន្តិច | **le, je** |
  | **eu** /ø/ | មូល បើកតិច | **deux** |
  | **eu** /œ/ | មូល បើកធំ | **la peur** |
  | **o** /o/ | មូល អណ្ដាតថយ | **le dos** |
  | **o** /ɔ/ | បើកធំ អណ្ដាតថយ | **le port** |

  ## របៀបហាត់
  និយាយ **é** ឱ្យវែង រួចមូលមាត់ដោយមិនកម្រើកអណ្ដាត អ្នកនឹងបាន **eu**។ បន្ទាប់មក ដកអណ្ដាតថយក្រោយ អ្នកនឹងបាន **o**៖ **des, deux, dos**។

  ## ហេតុអ្វីសំខាន់
  ស្រៈតែមួយនេះប្រាប់ចំនួន៖ **le livre** គឺសៀវភៅមួយ **les livres** គឺច្រើន។ **Des cafés** គឺកាហ្វេច្រើនពែងដោយមិនប្រាប់ចំនួន រីឯ **deux cafés** គឺពីរពែង។

  ## កំហុសដែលជួបញឹកញាប់
  ស្រៈខ្មែរជាច្រើនរអិលពីសំឡេងមួយទៅមួយទៀត ដូចក្នុង «តែ» ឬ «ដើរ»។ ស្រៈបារាំងទាំងនេះមិនរអិលទេ។ ចូរទុកមាត់ឱ្យនឹង ពីដើមដល់ចប់។
phrases:
  - { id: 1, fr: "le livre", km: "សៀវភៅនោះ (មួយក្បាល)", say: { "le": "lə" } }
  - { id: 2, fr: "les livres", km: "សៀវភៅទាំងនោះ", say: { "les": "le" } }
  - { id: 3, fr: "des cafés", km: "កាហ្វេច្រើនពែង (មិនកំណត់ចំនួន)", say: { "des": "de" } }
  - { id: 4, fr: "deux cafés", km: "កាហ្វេពីរពែង", say: { "deux": "dø" } }
  - { id: 5, fr: "le dos", km: "ខ្នង", say: { "dos": "do" } }
  - { id: 6, fr: "le père", km: "ឪពុក", say: { "père": "pɛʁ" } }
  - { id: 7, fr: "la peur", km: "ការភ័យខ្លាច", say: { "peur": "pœʁ" } }
  - { id: 8, fr: "le port", km: "កំពង់ផែ", say: { "port": "pɔʁ" } }
  - { id: 9, fr: "les cheveux", km: "សក់", say: { "cheveux": "ʃəvø" } }
  - { id: 10, fr: "les chevaux", km: "សេះ (ច្រើនក្បាល)", say: { "chevaux": "ʃəvo" } }
  - { id: 11, fr: "le sel", km: "អំបិល", say: { "sel": "sɛl" } }
  - { id: 12, fr: "seul", km: "ម្នាក់ឯង", say: { "seul": "sœl" } }
  - { id: 13, fr: "Un peu d'eau, s'il vous plaît.", km: "សុំទឹកបន្តិច។" }
  - { id: 14, fr: "J'ai deux vélos bleus.", km: "ខ្ញុំមានកង់ពណ៌ខៀវពីរ។" }
questions:
  - { id: 1, type: listen, prompt: "តើអ្នកឮពាក្យណា?", answer: "deux", wrong: ["des", "d'eau", "doux"], ipa: ["dø", "de", "do", "du"], say: { "deux": "dø" }, why: "deux មានអណ្ដាតដូច é ប៉ុន្តែមាត់មូល។" }
  - { id: 2, type: listen, prompt: "តើមានតាក់ស៊ីប៉ុន្មាន? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "le taxi", wrong: ["les taxis", "des taxis", "deux taxis"], ipa: ["lə taksi", "le taksi", "de taksi", "dø taksi"], say: { "le": "lə" }, why: "le មូលមាត់បន្តិច ហើយប្រាប់ថាមានតែមួយ។" }
  - { id: 3, type: listen, prompt: "តើអ្នកឮពាក្យណា?", answer: "les pères", wrong: ["les peurs", "les ports", "les parts"], ipa: ["le pɛʁ", "le pœʁ", "le pɔʁ", "le paʁ"], say: { "pères": "pɛʁ" }, why: "è ក្នុង pères អានដោយមិនមូលមាត់។" }
  - { id: 4, type: listen, prompt: "សក់ ឬសេះ? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "les cheveux", wrong: ["les chevaux", "le cheveu", "le cheval"], ipa: ["le ʃəvø", "le ʃəvo", "lə ʃəvø", "lə ʃəval"], say: { "cheveux": "ʃəvø" }, why: "les cheveux (សក់) បញ្ចប់ដោយ eu ដែលអណ្ដាតនៅខាងមុខ។" }
  - { id: 5, type: listen, prompt: "តើអ្នកឮពាក្យណា?", answer: "le cœur", wrong: ["le corps", "le cours", "le car"], ipa: ["lə kœʁ", "lə kɔʁ", "lə kuʁ", "lə kaʁ"], say: { "cœur": "kœʁ" }, why: "le cœur (បេះដូង) មានស្រៈដូច peur។" }
  - { id: 6, type: choice, prompt: "តើពាក្យណាមានស្រៈដូចចុងពាក្យ café?", answer: "les", wrong: ["le", "je", "deux"], why: "les អានដោយស្រៈ é ទោះគ្មានសញ្ញាក៏ដោយ។" }
  - { id: 7, type: choice, prompt: "តើពាក្យណាត្រូវអានដោយមូលមាត់?", answer: "bleu", wrong: ["des", "mais", "et"], why: "eu មូលមាត់ រីឯ é និង è អានដោយញញឹម។" }
  - { id: 8, type: choice, prompt: "តើពាក្យណាចួននឹង la peur?", answer: "la sœur", wrong: ["la mère", "le soir", "le nord"], why: "œu និង eu ជាការសរសេរពីរបែបនៃសំឡេងតែមួយ។" }
  - { id: 9, type: typed, prompt: "សរសេរ des, deux ឬ dos៖ «ខ្ញុំឈឺខ្នង»។", text: "J'ai mal au ___.", answer: "dos", why: "«ខ្នង» គឺ le dos ដែលមានស្រៈ o។" }
  - { id: 10, type: typed, prompt: "សរសេរ sel ឬ seul៖ «គាត់នៅម្នាក់ឯង»។", text: "Il est ___.", answer: "seul", why: "seul (ម្នាក់ឯង) មូលមាត់ រីឯ sel គឺអំបិល។" }
