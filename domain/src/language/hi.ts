/** Hindi, model-translated. Each list is in alphabetical order. */
export const hi = {
  name: 'हिन्दी',
  phrases: {
    '{digits} digits': '{digits} अंक',
    '{n} consignment': '{n} बिल्टी',
    '{n} consignments': '{n} बिल्टी',
    '{n} new': '{n} नई',
    '{n} not sent': '{n} नहीं गए',
    '{n} package': '{n} नग',
    '{n} packages': '{n} नग',
    Account: 'खाता',
    Back: 'वापस',
    Cancel: 'रहने दें',
    Code: 'कोड',
    Dark: 'गहरा',
    Deliver: 'डिलीवरी दें',
    'Driver with a code': 'ड्राइवर: कोड से साइन इन',
    'Driver’s sign-in': 'ड्राइवर साइन इन',
    'End Trip': 'ट्रिप खत्म करें',
    'If the trip is still yours, ask the office for a new link. Anything not yet sent stays on this phone.':
      'ट्रिप अब भी आपकी है तो ऑफ़िस से नया लिंक माँगें। जो अभी नहीं गया, वह इस फ़ोन में रहेगा।',
    Inbox: 'सूचनाएँ',
    Language: 'भाषा',
    Light: 'हल्का',
    'Now at {city}': 'अभी {city} में',
    Offline: 'ऑफ़लाइन',
    'Open the trip': 'ट्रिप खोलें',
    Profile: 'प्रोफ़ाइल',
    Retry: 'फिर कोशिश करें',
    Save: 'सेव करें',
    'Scan the office’s QR code': 'ऑफ़िस का QR कोड स्कैन करें',
    'Sign in': 'साइन इन करें',
    'Sign in again to carry on. Anything waiting to be sent is still on this device.':
      'आगे बढ़ने के लिए फिर साइन इन करें। जो भेजना बाकी है, वह इस फ़ोन में सुरक्षित है।',
    'Sign out {name}?': '{name} को साइन आउट करें?',
    'Start Trip': 'ट्रिप शुरू करें',
    Sync: 'भेजना बाकी',
    System: 'फ़ोन जैसा',
    'The office gives you this code. It works once.':
      'यह कोड आपको ऑफ़िस देता है। यह एक ही बार चलता है।',
    'The office has all that you recorded. You can close this page.':
      'आपका दर्ज किया सब कुछ ऑफ़िस पहुँच गया है। अब यह पेज बंद कर सकते हैं।',
    'The office’s screens and papers stay in English.':
      'ऑफ़िस की स्क्रीन और कागज़ अंग्रेज़ी में ही रहेंगे।',
    'This is a hired driver’s link. Opening it here ends the present sign-in.':
      'यह भाड़े की गाड़ी के ड्राइवर का लिंक है। इसे यहाँ खोलने से अभी का साइन इन खत्म हो जाएगा।',
    'This link has ended': 'यह लिंक बंद हो चुका है',
    'This trip is over': 'यह ट्रिप खत्म हुई',
    Trip: 'ट्रिप',
    Trips: 'ट्रिप',
    'You were signed out': 'आप साइन आउट हो गए',
    'Your Lorrybook code from {company}. It works once, within a day.':
      '{company} की ओर से आपका Lorrybook कोड। यह एक दिन के अंदर, एक ही बार चलेगा।',
    'Your trip on {vehicleNo} for {company}. Keep this page open on the road.':
      '{company} के लिए {vehicleNo} पर आपकी ट्रिप। रास्ते में यह पेज खुला रखें।',
  },
  faults: {
    '{vehicleNo} has not left yet.': '{vehicleNo} अभी रवाना नहीं हुई है।',
    'A trip’s link cannot do this.': 'यह काम ट्रिप के लिंक से नहीं हो सकता।',
    'Enter a 10-digit phone number': '10 अंकों का फ़ोन नंबर लिखें',
    'Enter all 16 digits of the code': 'कोड के सभी 16 अंक लिखें',
    'Enter the whole code from the mail': 'मेल में आया पूरा कोड लिखें',
    'Only an admin can do this.': 'यह काम सिर्फ़ एडमिन कर सकता है।',
    'Only office staff can do this.': 'यह काम सिर्फ़ ऑफ़िस वाले कर सकते हैं।',
    'Sign in to go on.': 'आगे बढ़ने के लिए साइन इन करें।',
    'Something went wrong.': 'कुछ गड़बड़ हो गई।',
    'That code is wrong, used or expired. Ask the office for a new one.':
      'यह कोड गलत है, इस्तेमाल हो चुका है या पुराना है। ऑफ़िस से नया कोड माँगें।',
    'The trip of {vehicleNo} has ended.': '{vehicleNo} की ट्रिप खत्म हो चुकी है।',
    'This needs a connection': 'इसके लिए इंटरनेट चाहिए',
    'Too many codes were tried from this network. Try again in an hour.':
      'इस नेटवर्क से बहुत सारे कोड आज़माए गए। एक घंटे बाद कोशिश करें।',
    'Use at most {max} characters': 'ज़्यादा से ज़्यादा {max} अक्षर लिखें',
    'You are not a member of a company.': 'आप किसी कंपनी से नहीं जुड़े हैं।',
  },
};
