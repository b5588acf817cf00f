chapter:
  en: Construction Sites (Safety) Regulations; CSSR; site safety; work at height; scaffolds; hoists; excavations; first aid
  zh: 建築地盤(安全)規例; 地盤安全; 工地安全; 施工現場安全; 高空工作; 棚架
provisions:
  s2:
    en: meaning of competent person; meaning of competent examiner; meaning of construction site; contractor responsible for site; main contractor or subcontractor; meaning of direct control; meaning of scaffold; meaning of hoist; meaning of safety belt
    zh: 合資格的人定義; 合資格檢驗員定義; 建築地盤定義; 負責地盤的承建商; 大判定二判負責; 直接控制定義; 棚架定義; 吊重機定義
  s3:
    en: which works site safety rules cover; all construction work; small jobs and renovation; scope
    zh: 地盤安全規例適用範圍; 所有建築工程; 小型裝修是否適用; 機械物料
  s4:
    en: exemption certificate; waiver of site safety requirement; special work method; not reasonably practicable
    zh: 豁免證明書; 申請豁免地盤安全規定; 特別施工方法; 處長批准
  s4A:
    en: minimum age on site; under 18; teenager summer job; apprentice; CIC trainee; young worker; can a 16 or 17 year old work; hire a student; underage labourer
    zh: 地盤最低年齡; 未滿18歲; 未成年做地盤; 暑期工; 註冊學徒; 建造業議會學員; 十六七歲可唔可以入地盤; 幾多歲先做得; 僱用未成年人; 完成認可訓練課程
  s5:
    en: material hoist weekly inspection; Form 1; hoist maintenance; anchoring and support; operator or competent person checks; how often to check goods hoist; builder's hoist report; safe working order
    zh: 吊重機每週檢查; 物料架; 表格一; 保養維修; 錨固支承; 物料提升機; 物料𨋢幾耐檢查一次; 操作員或合資格的人檢查; 井架; 構造良好無欠妥
  s8:
    en: hoist driver's cabin; operator shelter; weather protection; clear view; must hoist operator have a roof; rain and sun; access for maintenance
    zh: 吊重機駕駛室; 操作員遮蔽; 擋風雨; 視野清晰; 物料架機手要唔要有上蓋; 日曬雨淋; 方便檢查維修
  s8A:
    en: when hoist cabin not needed; operator indoors; cabin exemption
    zh: 豁免吊重機駕駛室; 操作員在室內; 毋須駕駛艙
  s9:
    en: hoist drum and pulley; two turns of rope on drum; drum diameter; rope secured; minimum wraps on hoist winch; wire left on drum; sheave size
    zh: 吊重機鼓及滑輪; 捲筒最少兩圈; 威也固定; 直徑; 物料架威也剩幾多圈; 鋼絲繩安全圈; 滑輪大小
  s10:
    en: hoist brakes; winch brake; control lever lock; labelled switches; accidental operation; hoist load dropping; buttons marked; spring return handle
    zh: 吊重機制動器; 絞車煞掣; 控制桿鎖定; 開關標示; 防止誤觸; 吊重機剎車; 防止貨物失控下墜; 按鈕註明用途
  s20:
    en: who may operate material hoist; trained hoist operator; signaller age 18; trainee under supervision; hoist operator licence; minimum age; untrained labourer running hoist
    zh: 邊個可以開吊重機; 受訓操作員; 訊號員年滿18歲; 學員受監督; 開物料架要唔要牌; 操作員年齡; 物料提升機司機資格; 未受訓練
  s31:
    en: hoistway enclosure; landing gates 2 metres high; keep gate closed; safety catch if rope fails; overrun device; material hoist gate height; fence around hoist shaft; gate left open; 900 mm minimum
    zh: 吊重機槽圍封; 閘門高度2米; 用後關閘; 斷纜防墜裝置; 防過捲; 物料架閘門幾高; 井架圍欄; 樓層卸料平台門; 最低900毫米; 衝頂限位
  s32:
    en: hoist controlled from one position; landing signals; operator cannot see cage; stop at floor; blind hoist operation; bell or intercom; each floor
    zh: 吊重機單一操作位置; 樓層訊號; 操作員睇唔到機籠; 停層; 物料架樓層聯絡; 視線受阻打訊號; 只可一處控制
  s33:
    en: hoist winch; dead man control; automatic brake on release; pawl and ratchet; let go of lever; hold to run; ratchet winch banned
    zh: 吊重機絞車; 放手自動煞停; 棘爪棘輪; 捲揚機; 鬆手剎車; 物料架絞車要求; 禁用須脫開棘爪才下降的絞車
  s34:
    en: hoist safe working load marking; SWL sign; overloading hoist; no passengers notice; how much can hoist carry; capacity plate; maximum weight
    zh: 吊重機安全操作負荷; 標明載重; 超載; 禁止載人告示; 物料架可載幾重; 限重牌; 額定載荷; 測試時才可超重
  s35:
    en: hoist test and thorough examination; every 6 months; Form 2; Form 3; registered professional engineer; after alteration or repair; how often engineer certifies goods hoist; certificate validity; half-yearly; defect report to Commissioner 28 days
    zh: 吊重機測試及徹底檢驗; 每6個月; 表格二; 表格三; 合資格檢驗員簽紙; 改裝大修後驗機; 物料架幾耐驗一次; 半年檢驗; 證書有效期; 須修理28天內報勞工處
  s36:
    en: riding material hoist; no passengers; workers carried in goods hoist; prohibited; can workers go up with materials; hitch a ride; man riding
    zh: 吊重機禁止載人; 工人搭物料架; 物料提升機坐人; 貨籠載人; 可唔可以跟貨上樓; 人貨混載; 乘坐井架吊籃
  s38:
    en: securing hoist load; loose bricks in skip; material falling from hoist platform; enclosed container; wheelbarrow on hoist; tie down materials; unattended hanging load; tiles and stones dropping
    zh: 吊重機負荷物繫穩; 散料磚塊; 防止物料墮下; 密封吊斗; 綁實貨物; 吊起貨物無人看管; 平台圍封; 貨物滑動移位; 固定物料
  s38A:
    en: main contractor duty for safe workplace; identify work at height hazards; safe access and egress; unprotected edge or opening; keep people out of danger area; principal contractor responsible for fall hazards; safe route to work area; rectify unsafe platform; restricted zone
    zh: 大判確保工作地方安全; 總承建商; 找出高處工作危險; 安全進出通道; 樓邊洞口無圍欄; 禁止進入危險位置; 總包高處作業責任; 糾正危險狀況; 上落通道; 工作台不合規格; 圍封危險區
  s38AA:
    en: subcontractor duty for safe workplace; contractor with direct control; work at height hazards; safe access; subbie liability; is subcontractor also responsible; trade contractor open edges; keep workers out of unsafe area
    zh: 判頭安全責任; 二判分判商; 直接控制工程; 高處工作危險; 安全進出口; 分包商; 判頭使唔使負責; 分包單位安全義務; 糾正樓邊洞口危險; 禁止進入危險地方
  s38B:
    en: fall prevention; working at height 2 metres or more; when guardrail or platform is required; edge protection; floor opening; lift shaft; how high before protection is needed; open slab edge; roof work; barriers and hole covers; demolition exception
    zh: 防止墮下; 高空工作2米; 幾高要圍欄工作台; 臨邊防護; 樓面洞口; 𨋢槽; 高處墜落; 離地幾多米要防墮; 防止工人跌落; 天台樓邊; 孔洞蓋板; 護欄踢腳板; 拆卸工程例外
  s38C:
    en: provide scaffold or ladder; work out of reach from ground; safe means of support; can a ladder be used; above-ground work; stepladder or A-frame; ceiling work; standing on drums or boxes; access equipment
    zh: 安全支持設施; 離地工作; 提供棚架或梯子; 可唔可以用梯; 登高作業; 人字梯; 企高做嘢; 天花工作; 地面做唔到要搭架
  s38D:
    en: scaffold design and maintenance; scaffold collapse; stable ladder; sound materials; bamboo or metal scaffold strength; wobbly scaffolding; broken ladder; mobile tower overturning; rotten bamboo
    zh: 棚架構造及維修; 冧棚; 梯子穩固; 竹棚金屬棚物料強度; 腳手架穩定; 棚架搖晃; 爛梯; 流動工作架翻倒; 棚架承重; 防止倒塌移位
  s38E:
    en: who may erect or dismantle scaffold; trained scaffolder; immediate supervision by competent person; altering scaffold; truss-out; scaffolder qualification; can other trades cut ties; striking scaffold; supervisor present
    zh: 搭棚拆棚資格; 搭棚師傅; 受訓有經驗工人; 合資格的人直接監督; 改棚; 狗臂架吊棚; 架子工; 可唔可以自己拆棚; 腳手架搭設拆除; 加建棚架; 搭棚要人睇住
  s38F:
    en: scaffold inspection; how often to check scaffolding; every 14 days; Form 5; competent person signs report; after typhoon or bad weather; before first use; keep report on site; fortnightly; who signs scaffold tag; reinspect after alteration; under 2 metres exempt
    zh: 棚架檢查; 驗棚; 檢查次數; 每14天; 表格五; 合資格的人簽署報告; 打風後; 惡劣天氣後; 棚紙; 腳手架驗收; 棚幾耐驗一次; 兩星期; 邊個簽; 首次使用前; 改棚後再驗; 報告存放地盤; 2米以下豁免
  s38G:
    en: bosun's chair ban; boatswain's chair; manual seat on rope; hanging seat for facade work; is a rope seat allowed; painting external wall from sling seat; unless power driven
    zh: 禁用工作吊板; 吊櫈; 非動力吊椅; 座板式吊具; 外牆吊繩坐板; 坐吊板油外牆得唔得; 蜘蛛人; 動力升降除外
  s38H:
    en: safety net and harness instead of platform; defence to fall charge; platform impracticable; continuous anchorage; fall arrest standard; can harness replace guardrail; no room for scaffold; catch net; lifeline anchor point
    zh: 安全網安全帶代替工作台; 墮下控罪免責辯護; 搭台不切實可行; 持續繫於繫穩物; 防墮裝備; 搭唔到棚淨戴安全帶; 冇圍欄用安全帶得唔得; 確保工人使用; 安全網要求; 掛點
  s38I:
    en: worker must wear harness; clip on; safety belt attached to anchor; not hooking up; refuses to wear harness; lanyard unhooked; worker's own responsibility
    zh: 工人須佩戴安全帶; 扣安全帶; 繫於繫穩物; 唔扣帶; 全身式安全帶; 高空唔肯戴安全帶; 掛救生繩; 高處作業系安全帶; 工人自己責任
  s39:
    en: trench shoring; excavation support; inspection every 7 days; Form 4; 1.2 metres deep; cave-in; earthworks; how deep before shoring; weekly trench check; sheet piles and struts; who examines excavation
    zh: 挖掘工程安全; 掘坑支撐; 頂撐護土板; 每7天檢驗; 表格四; 1.2米; 冧泥; 基坑支護; 掘幾深要做支撐; 坑幾耐驗一次; 合資格的人每週檢查; 溝槽坍塌; 簽報告後才開工
  s40:
    en: fencing excavation; barrier round pit or trench; deeper than 2 metres; cover shaft opening; open trench guardrail; worker falling into hole; temporary removal for plant
    zh: 挖掘處圍欄; 坑邊圍封; 深逾2米; 豎井地洞加蓋; 防跌落坑; 掘坑使唔使圍; 基坑臨邊護欄; 沙井口蓋好; 運料時暫時移開
  s41:
    en: spoil at trench edge; stacking material near excavation; plant near pit; surcharge collapse; excavated soil beside trench; excavator parked at edge; load causing side to fail
    zh: 坑邊堆料; 泥頭放坑邊; 機械靠近挖掘邊緣; 基坑堆載塌方; 挖泥機泊坑邊; 棄土堆放; 溝邊放重物; 壓冧坑壁
  s41A:
    en: emergency escape from excavation; tunnel flooding; water inrush; shaft escape ladder; way out of flooded trench; rising water; mud inflow
    zh: 挖掘處緊急逃生; 隧道水浸; 湧水; 豎井逃生通道; 坑內水位上升; 突水突泥; 工人撤離; 走去安全地方
  s42:
    en: dust and fume control; respirator or mask; grinding and spraying; ventilation; silica dust; cutting concrete dust; paint fumes; cement mixing; breathing protection
    zh: 防止吸入塵埃煙氣; 口罩呼吸器; 打磨噴油; 通風; 粉塵; 好大塵要唔要口罩; 切石屎; 攪英泥; 有害煙霧; 抽風
  s43:
    en: eye protection; goggles; screens; flying particles; cutting and chipping; safety glasses; angle grinder; who supplies eyewear; face shield
    zh: 保護眼睛; 護目鏡眼罩; 護屏; 碎屑飛濺; 切割打石; 安全眼鏡; 磨機打磨; 沙塵入眼; 承建商提供並確保佩戴
  s44:
    en: machine guarding; circular saw guard; dangerous moving parts; belts and flywheels; guard removed; bar bending machine; mixer drive cover; interlock or fixed guard; caught in machine
    zh: 機械護罩; 風車鋸; 危險轉動部件; 傳動皮帶飛輪; 拆走護罩; 機器冇罩; 防護罩; 捲入夾傷; 固定式互鎖式護罩; 運作時不得移開
  s45:
    en: who may drive site plant; excavator or bulldozer operator; trained and competent; under 18 banned; banksman age; digger driver training; dumper loader roller; learner under supervision
    zh: 機動設備操作員; 揸挖泥機推土機; 受訓合資格機手; 未滿18歲不得操作; 訊號員年齡; 開挖掘機資格; 鏟車壓路機泥頭車; 學員在監督下操作; 工程機械司機
  s46:
    en: young person cleaning machinery; running machine; dangerous parts; underage; teenager wiping mixer; cleaning while in motion; apprentice
    zh: 青年清潔機械; 機器運轉中; 危險部件; 未成年工人; 後生仔抹機; 開住機清洗; 學徒
  s47:
    en: electrical safety on site; live cable; overhead power lines; electric shock; isolate supply; crane near cable; buried cable strike; electrocution; make dead before work; goal post barriers; temporary cable contact
    zh: 地盤用電安全; 帶電電纜; 架空電線; 觸電; 截電; 掘到電線; 漏電電親; 高壓線防護屏障; 開工前斷電; 吊機掂到電纜; 接觸帶電器具
  s48:
    en: hard hat; safety helmet; who provides helmets; visitors must wear; entering site without helmet; is helmet compulsory; PPE head protection; employer supplies; delivery driver entering
    zh: 安全帽; 頭盔; 承建商提供; 訪客入地盤要戴帽; 冇戴安全帽; 邊個提供安全帽; 一定要戴帽; 進入施工現場; 確保工人佩戴
  s49:
    en: falling objects; throwing debris from height; catch fan; lowering scaffold materials; demolition flying debris; dropping bamboo or rubbish; hit by dropped tool; overhead protection; lower by hoist
    zh: 高空墮物; 高處掟物料; 斜棚防護; 拆棚物料吊落; 拆卸碎片; 物體打擊; 樓上掉垃圾落街; 拋竹; 高空拋物; 跌嘢落嚟擊中工人; 用吊機吊落
  s50:
    en: site lighting; night work; dark access; lighting at openings and lifting areas; basement too dark; temporary lights; poor visibility; stair lighting
    zh: 地盤照明; 夜間工作燈光; 通道太暗; 洞口及吊運區; 地庫冇燈; 光線不足; 夜間施工照明; 樓梯走廊
  s51:
    en: protruding nails; timber with nails; sharp objects; stepping on nail; denailing formwork; nail puncture; exposed sharp points
    zh: 凸出釘子; 木板有釘; 尖銳物件; 踩釘; 朝天釘; 拆板後起釘; 模板鐵釘; 扎腳; 拮親
  s52:
    en: housekeeping; clear passageways; stacking materials safely; overloading floor; site storage; blocked walkway; trip hazard; unstable pile; debris on platform
    zh: 工地整理; 通道暢通; 物料堆放; 樓面超重; 雜物阻路; 材料亂放; 絆倒; 疊得唔穩; 樓板堆載; 文明施工
  s52A:
    en: work over or near water; drowning; life jacket and lifebuoy; rescue equipment; marine works fencing; falling into sea or river; seawall or pier work; floating stage
    zh: 防止遇溺; 水上近水工作; 救生衣救生圈; 拯救設備; 海事工程圍欄; 跌落海; 臨水作業; 河邊碼頭施工; 溺水救援; 浮台
  s53:
    en: no smoking on site; naked flame ban; flammable liquid; Commissioner's order; can workers smoke; cigarettes; open fire near thinner
    zh: 地盤禁煙; 食煙; 禁止明火; 易燃液體; 處長命令; 地盤可唔可以食煙; 工地吸煙; 天拿水火警危險; 承建商執行禁令
  s54:
    en: site fire escape; fire extinguishers; blocked exit; damaging fire equipment; keep escape route clear; maintain firefighting gear; hose reel obstructed
    zh: 地盤走火通道; 滅火筒; 阻塞逃生途徑; 損壞消防設備; 消防通道堆物; 滅火器保養; 火警出口暢通; 工地防火
  s55:
    en: site toilets; washing facilities; separate male and female; latrines; must contractor provide WC; portable loo; women's toilet; wash basin
    zh: 地盤廁所; 洗手設施; 男女分開; 衞生設備; 地盤冇廁所; 流動洗手間; 女廁; 工地衛生間
  s56:
    en: notify Labour Department of commencement; within 7 days; construction work notification; under 6 weeks exempt; 10 workers or fewer; list subcontractors; tell Labour Department about new site; start of works notice; short or small job; deadline to report
    zh: 開工通知勞工處; 7天內呈報; 建築工程呈報; 少於6星期豁免; 不多於10名工人; 報開工; 開工使唔使報勞工處; 幾多日內申報; 小工程免報; 次承建商名稱地址; 預計工期
  s57:
    en: further details of notified work; 14 days to reply; Commissioner's written request
    zh: 補交工程資料; 14天內回覆; 勞工處書面要求
  s58:
    en: change in notified work; new subcontractor; update Labour Department within 7 days; amend site notification; revised duration; address changed
    zh: 工程資料變更; 轉判頭; 7天內通知勞工處; 更改已呈報資料; 工期改變; 申報變更期限
  s59:
    en: notify completion to Labour Department; within 7 days; work finished; end of project notice; closing site; deadline after finishing
    zh: 完工通知勞工處; 竣工7天內; 報完工; 做完工程要唔要通知; 書面呈報完工日期; 收地盤
  s60:
    en: meaning of person trained in first aid; first aider qualification; St John certificate; counting workers; who counts as first aider; registered nurse; approved first aid course
    zh: 曾受急救訓練的人定義; 急救員資格; 聖約翰證書; 工人人數計算; 邊個可以做急救員; 註冊護士; 認可急救課程; 急救牌
  s61:
    en: how many first aid boxes; 5 or more workers; one per 50 workers; first aid kit marking; splints; is first aid kit required; medical box ratio; only first aid items inside
    zh: 急救箱數量; 5名工人以上; 每50人一個; 藥箱標示; 夾板; 地盤要幾多個急救箱; 急救包配置; 不得放雜物; 保持清潔可用
  s62:
    en: who is in charge of first aid box; responsible team; names notice; available in working hours; first aid contact list; nearest kit sign; box keeper
    zh: 急救箱負責人; 負責小組; 張貼姓名告示; 工作時間當值; 邊個管藥箱; 最近急救箱位置; 中英文名單
  s63:
    en: how many first aiders; 30 to 99 workers one; 100 or more two; trained first aider ratio; when is a first aider needed; site headcount; minimum number
    zh: 急救員人數; 30至99人一名; 100人以上兩名; 地盤要幾多個急救員; 幾多工人先要急救員; 急救人員配備; 受過急救訓練
  s64:
    en: stretcher; 50 or more workers; kept beside first aid box; when is a stretcher required; carrying casualty; site headcount
    zh: 擔架; 擔架床; 50名工人以上; 放急救箱旁; 幾多人要有擔架; 抬傷者; 工地配備
  s65:
    en: first aid room; site clinic; exemption from first aid box rules; display notice; medical room on site; all injuries treated there; written notice
    zh: 急救室; 地盤醫療室; 豁免急救規定; 展示通知; 有醫療室使唔使急救箱; 工地醫務室; 處長書面豁免
  s66:
    en: drinking water; rest shelter; eating area; welfare facilities; shelter from rain; potable water for workers; canteen or mess room; rest area; heating lunch
    zh: 飲用水; 休息處; 食飯地方; 福利設施; 避雨; 煮食爐; 地盤要唔要供水飲; 工人休息室; 飯堂; 惡劣天氣遮蔽
  s67:
    en: keep inspection reports; 6 years retention; records on site; produce certificates to officer; how long to keep forms; where to file certificates; short job kept at office; when to destroy
    zh: 保存檢查報告; 保留6年; 紀錄存放地盤; 出示證明書; 驗機紙要留幾耐; 檔案保管期限; 少於6星期存辦事處; 幾時可銷毀
  s67A:
    en: approved site safety forms; statutory forms; gazetted format
    zh: 認可表格; 地盤法定表格; 憲報公布
  s68:
    en: contractor penalties; fine for site safety breach; $400,000 and 12 months; fine for unsafe scaffold or fall; fine for no helmet; late notification; first aid breach; maximum sentence; prosecuted for missing guardrail; how much is the fine
    zh: 承建商罰則; 違反地盤安全罰幾多; 罰款40萬監禁12個月; 棚架墮下違例; 沒有提供安全帽罰款; 漏報開工; 判頭坐監; 冇圍欄被告; 最高刑罰; 施工單位處罰; 冇驗棚罰款
  s69:
    en: worker endangering others; wilful unsafe act; horseplay; fine for workman; reckless behaviour; can labourer be prosecuted; deliberately dangerous
    zh: 工人故意危害安全; 危險行為; 地盤嬉戲; 工人罰款; 工人會唔會被告; 違章作業; 危及自己或他人
  s70:
    en: false Form 5; signing without inspecting; examiner or competent person penalty; late report; forged inspection record; jail for signer; $200,000
    zh: 虛假檢查報告; 亂簽表格五; 冇驗就簽; 檢驗員合資格的人罰則; 遲交報告; 造假紀錄; 簽假紙坐監; 罰款20萬
  s71:
    en: worker fine for no harness; fine for not wearing helmet; hoist gate left open; smoking fine; $150,000; can worker personally be fined; visitor without hard hat; damaging extinguisher
    zh: 工人唔戴安全帶罰款; 唔戴安全帽罰幾多; 沒有關吊重機閘; 違例吸煙; 15萬; 工人自己被罰; 個人處罰; 訪客冇戴帽; 破壞滅火設備
  sch2:
    en: first aid box contents; kit checklist; dressings and bandages; eye bath; what goes in first aid kit; plasters; cotton wool; triangular bandage
    zh: 急救箱物品; 藥箱清單; 敷料繃帶數量; 洗眼杯; 急救箱要放啲乜; 膠布; 棉花; 三角巾; 扣針
  sch3:
    en: working platform specification; guardrail and toe board dimensions; gangway standards
    zh: 工作平台規格; 護欄踢腳板尺寸; 木板路標準; 安全設備規定
  sch3_s1:
    en: minimum platform width; 400 mm; gangway for materials 650 mm; walkway width; how wide must scaffold deck be; ramp or barrow run; narrow space
    zh: 工作台最少闊度; 400毫米; 運料通道650毫米; 橋板路幾闊; 棚架工作台幾闊; 作業平台寬度; 走道; 空間不足
  sch3_s2:
    en: close boarding; gap between planks 25 mm; mesh deck openings; fully decked platform; maximum gap in scaffold boards; open grating; 4000 square millimetres
    zh: 工作台密鋪; 板與板罅隙25毫米; 金屬網孔; 滿鋪腳手板; 橋板之間可以有幾大罅; 踏板縫隙; 網格4000平方毫米
  sch3_s3:
    en: plank thickness and width; scaffold board 200 by 25 mm; overhang 150 mm; three supports; how thick must planks be; timber board size; projecting end
    zh: 橋板厚度闊度; 木板尺寸; 伸出不超過150毫米; 三個支點; 探頭板; 橋板要幾厚; 腳手板規格; 闊200厚25毫米; 跳板
  sch3_s4:
    en: floor opening cover; hole cover marked or fixed; void protection; plywood over slab hole; warning on cover; penetration
    zh: 孔洞覆蓋物; 樓面窿蓋板; 標明或固定; 洞口防護; 用夾板冚窿; 預留洞蓋板; 警告字樣; 防人和物料墮下
  sch3_s5:
    en: toe board height; kickboard; minimum 200 mm; how high is kick plate; skirting on scaffold; stop tools rolling off
    zh: 底護板高度; 踢腳板幾高; 擋腳板; 200毫米; 棚架踢腳板最少高度; 圍板; 防物料滾落
  sch3_s6:
    en: guardrail height; top rail 900 to 1150 mm; mid rail 450 to 600 mm; handrail; railing; how tall must edge barrier be; middle rail; scaffold or stair rail
    zh: 護欄高度; 圍欄幾高; 頂欄900至1150毫米; 中欄450至600毫米; 防護欄杆; 臨邊欄杆高度; 工作台扶手; 上下兩道橫桿; 樓梯圍欄
  sch3_s7:
    en: bamboo scaffold guardrail; two horizontal bamboos; 750 to 900 mm spacing; ledgers instead of rails; bamboo platform edge protection; exception to rail height
    zh: 竹棚護欄; 兩枝橫竹; 間距750至900毫米; 竹棚工作台例外; 竹棚使唔使另加圍欄; 橫杆距離; 竹腳手架
  sch3_s8:
    en: temporarily removing guardrail; moving materials; reinstate barrier; no toe board on stairs; can railing be taken down; loading bay opening; put back afterwards
    zh: 臨時拆圍欄; 上落物料; 盡快裝回; 樓梯毋須踢腳板; 可唔可以拆欄上料; 暫時移開護欄; 恢復防護
