chapter:
  en: Air Pollution Control (Construction Dust) Regulation; site dust control; dust suppression
  zh: 空氣污染管制(建造工程塵埃)規例; 地盤塵埃; 防塵; 揚塵
provisions:
  s2:
    en: meaning of notifiable work; meaning of regulatory work; meaning of excluded work; meaning of dusty materials
    zh: 應呈報工程定義; 規管工程定義; 豁除工程定義; 易生塵埃物料定義
  s3:
    en: notify EPD before starting work; Form NA; change of particulars; fine for no dust notification
    zh: 開工前通知環保署; 塵埃呈報表格; 資料變更; 冇呈報罰款
  s4:
    en: dust penalty for notifiable works; contractor responsible; daily fine
    zh: 應呈報工程塵埃罰則; 地盤大塵罰幾多; 承建商責任
  s5:
    en: dust penalty for regulatory works; renovation or road opening
    zh: 規管工程塵埃罰則; 外牆翻新掘路
  s6:
    en: dusty materials stored off site; excluded works
    zh: 工地外存放沙泥; 豁除工程物料
  s7:
    en: defence to dust charge; water supply cut; weather; site constraints
    zh: 塵埃檢控免責辯護; 停水; 天氣; 場地限制
  sch0:
    en: dust control measures list
    zh: 塵埃控制規定清單; 防塵措施
  sch0_PI_s1:
    en: dust control for site formation
    zh: 地盤平整防塵
  sch0_PI_s2:
    en: reclamation stockpile sealing; over 1.2 m high
    zh: 填海料堆封面; 填海防塵
  sch0_PI_s3:
    en: demolition dust; water spraying; screen 1 m above structure
    zh: 拆樓灑水; 拆卸防塵網高出一米
  sch0_PI_s4:
    en: dust near tunnel portal; 100 m
    zh: 隧道出口100米內防塵
  sch0_PI_s5:
    en: dust control for foundation works
    zh: 地基工程防塵
  sch0_PI_s6:
    en: scaffold dust netting on new building; enclose skip hoist
    zh: 上蓋工程棚網; 棚架防塵網; 圍封吊斗
  sch0_PI_s7:
    en: dust control for road construction
    zh: 築路工程防塵
  sch0_PII_s8:
    en: facade renovation dust screen; roof renovation; scaffold netting
    zh: 外牆翻新防塵網; 大維修棚網; 天台翻新
  sch0_PII_s9:
    en: road opening spoil; cover or wet; remove within 24 hours
    zh: 掘路泥堆; 覆蓋或灑水; 24小時內清走
  sch0_PII_s10:
    en: dust control for slope works
    zh: 斜坡鞏固工程防塵
  sch0_PII_s11:
    en: dust control for other regulated jobs
    zh: 其他規管工程防塵
  sch0_PIII_s12:
    en: no compressed air for dust cleaning; stop work when dust equipment fails
    zh: 禁用風槍吹塵; 除塵設備故障須停工
  sch0_PIII_s13:
    en: wheel washing bay at exit; hoarding height 2.4 m; paved exit
    zh: 地盤出口洗車池; 洗轆設施; 圍板高度2.4米; 出口鋪硬地
  sch0_PIII_s14:
    en: haul road paving or watering; mud on road within 30 m of gate
    zh: 運輸通路鋪面灑水; 地盤門口30米路面泥塵
  sch0_PIII_s15:
    en: cover more than 20 bags of cement; silo overfill alarm; PFA storage
    zh: 超過20包水泥要冚好; 英泥存放; 筒倉滿溢警報; 煤灰
  sch0_PIII_s16:
    en: exposed soil treatment; hydroseeding within 6 months
    zh: 外露泥土處理; 六個月內噴草; 裸土覆蓋
  sch0_PIII_s17:
    en: dispose of filter dust; enclosed containers
    zh: 過濾器收集塵埃; 密封容器棄置
  sch0_PIV_s18:
    en: cover sand or soil stockpile; tarpaulin; keep wet
    zh: 沙堆泥堆覆蓋; 冚帆布; 灑水保濕
  sch0_PIV_s19:
    en: spray before loading or unloading
    zh: 上落泥沙前灑水; 裝卸防塵
  sch0_PIV_s20:
    en: enclose belt conveyor; drop height 1 m
    zh: 輸送帶圍封; 落料高度
  sch0_PIV_s21:
    en: wash truck wheels before leaving site; cover dump truck load
    zh: 車輛離開地盤洗轆; 泥頭車冚斗; 渣土車沖洗覆蓋
  sch0_PIV_s22:
    en: water spray when drilling cutting grinding; breaker dust; dust extractor
    zh: 鑽孔切割打磨灑水; 打石屎防塵; 吸塵裝置
  sch0_PIV_s23:
    en: cover debris; enclosed refuse chute; wet before dumping
    zh: 泥頭碎料覆蓋; 密封垃圾槽; 傾倒前灑水
  sch0_PIV_s24:
    en: watering during excavation; earthmoving dust
    zh: 挖泥灑水; 土方工程防塵
  sch0_PIV_s25:
    en: mixing bagged cement; three sided shelter; site batching
    zh: 拆包撈英泥; 三面圍封有蓋; 地盤拌混凝土
  sch0_PIV_s26:
    en: site clearance dust; tree uprooting; cover within a day
    zh: 清理工地灑水; 移除樹木; 一日內覆蓋
  sch0_PIV_s27:
    en: wet area before blasting; no blasting in typhoon signal 3
    zh: 爆破前灑水; 三號風球不得爆石
