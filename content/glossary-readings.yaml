# Trade readings that the converters get wrong, with the words that a one-character override would break.
# The longest match wins. Jyutping keys are Traditional; Pinyin keys are Simplified.
jyutping:
  則: zik1
  則師: zik1 si1
  入則: jap6 zik1
  渠則: keoi4 zik1
  彈則: daan6 zik1
  面則: min6 zik1
  規則: kwai1 zak1
  守則: sau2 zak1
  原則: jyun4 zak1
  準則: zeon2 zak1
  細則: sai3 zak1
  則例: zak1 lai6
  平開: ping4 hoi1
  流平: lau4 ping4
  平: ping4
  簷: jim4
  屋簷: uk1 jim4
  簷溝: jim4 kau1
  表面: biu2 min6
  完成面: jyun4 sing4 min2
  辦: baan2
  辦事: baan6 si6
  辦公: baan6 gung1
  承辦: sing4 baan6
  代辦: doi6 baan6
  開辦: hoi1 baan6
  辦法: baan6 faat3
  訂明: ding3 ming4
  修訂: sau1 ding3
  上落: soeng5 lok6
  工字: gung1 zi6
  乙: jyut3
  苯乙烯: bun2 jyut3 hei1
  聚乙烯: zeoi6 jyut3 hei1
  測: cak1
  測試: cak1 si3
  檢測: gim2 cak1
  測量: cak1 loeng4
  地下: dei6 haa6
  輕: hing1
  輕質: hing1 zat1
  輕型: hing1 jing4
  減輕: gaam2 hing1
  批灰: pai1 fui1
  灰士: fiu1 si2
  叻架: lik1 gaa2
  力架: lik1 gaa2
  天拿水: tin1 naa4 seoi2
  倒汗: dou3 hon6
  發霉: faat3 mui4
  調光: tiu4 gwong1
  調壓: tiu4 aat3
  調試: tiu4 si3
  名木: ming4 muk6
  二乘: ji6 sing4
  預應力: jyu6 jing3 lik6
  應力: jing3 lik6
  跨: kwaa1
  跨度: kwaa1 dou6
  跨距: kwaa1 keoi5
  重鋪: cung4 pou1
  重收: cung4 sau1
  自重: zi6 cung5
  彈性: daan6 sing3
  回彈: wui4 daan6
  彈弓: daan6 gung1
  率: leot2
  覆蓋率: fuk1 koi3 leot2
  百分率: baak3 fan6 leot2
  上蓋: soeng6 goi3
  成本分析: sing4 bun2 fan1 sik1
  提名分: tai4 ming4 fan1
  列名分: lit6 ming4 fan1
  熔斷: jung4 tyun5
  間斷: gaan3 tyun5
  種植: zung3 zik6
  荷載: ho6 zoi3
  荷重: ho6 cung5
  鉈: to4
  秤鉈: cing3 to4
  秤砣: cing3 to4
  天秤: tin1 cing3
  阿太堡: aa3 taai3 bou2
  校驗: gaau3 jim6
  校準: gaau3 zeon2
  絡仔: lok2 zai2
  絲桿: si1 gon1
  厭惡: jim3 wu3
  螺母: lo4 mou5
  虹吸: hung4 kap1
  倒虹吸: dou3 hung4 kap1
  反虹吸: faan2 hung4 kap1
  焊接: hon6 zip3
  燒焊: siu1 hon6
  手扳: sau2 baan2
  鐵撬: tit3 giu6
  都會: dou1 wui6
  鐵線: tit3 sin2
  斜坡: ce4 bo1
  斜: ce4
  斜道: ce4 dou6
  斜度: ce4 dou6
  啤令: be1 ling2
  水喉: seoi2 hau4
  平水: ping4 seoi2
  卡板: kaa1 baan2
  平安卡: ping4 on1 kaat1
  銀卡: ngan4 kaat1
  掛籃: gwaa3 laam2
  石屎: sek6 si2
  判頭: pun3 tau2
  科文: fo1 man2
pinyin:
  夹渣: jiā zhā
  缆夹: lǎn jiā
  吊夹: diào jiā
  夹碎: jiā suì
  架空: jià kōng
  滑行道: huá xíng dào
  遵行: zūn xíng
  摊铺: tān pū
  铺瓦: pū wǎ
  铺地: pū dì
  重铺: chóng pū
  铺面: pū miàn
  卷闸: juǎn zhá
  卷盘: juǎn pán
  卷尺: juǎn chǐ
  回卷: huí juǎn
  卷材: juǎn cái
  卷帘: juǎn lián
  卷扬: juǎn yáng
  玻璃: bō li
  剥落: bō luò
  剥离: bō lí
  高低差: gāo dī chā
  色差: sè chā
  差饷: chāi xiǎng
  指差: zhǐ chā
  公差: gōng chā
  翘曲: qiáo qū
  屈曲: qū qū
  任务: rèn wù
  部分: bù fen
  成本分析: chéng běn fēn xī
  可供: kě gōng
  拨供: bō gōng
  供冷: gōng lěng
  荷载: hè zài
  荷重: hè zhòng
  载物: zài wù
  载流: zài liú
  相关: xiāng guān
  调校: tiáo jiào
  价格调整: jià gé tiáo zhěng
  干路: gàn lù
  干管: gàn guǎn
  切合: qiè hé
  剪切: jiǎn qiē
  斜切: xié qiē
  切管: qiē guǎn
  厌恶: yàn wù
  负担: fù dān
  种植: zhòng zhí
  削土: xuē tǔ
  杉木: shā mù
  屈扎: qū zā
  扎铁: zā tiě
  绑扎: bǎng zā
  只供: zhǐ gōng
  钻探: zuān tàn
  钻挖: zuān wā
  钻孔: zuān kǒng
  倒角: dǎo jiǎo
  倾倒: qīng dào
  倒虹吸: dào hóng xī
  倒车: dào chē
  间断: jiàn duàn
  混凝土: hùn níng tǔ
  刨花: bào huā
  铣刨: xǐ bào
  电刨: diàn bào
  刨路: bào lù
  模具: mú jù
  脱模: tuō mú
  拆模: chāi mú
  滑模: huá mú
  爬模: pá mú
  螺杆: luó gǎn
  锚杆: máo gǎn
